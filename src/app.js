import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import AppFrame from 'common/AppFrame/AppFrame';
import ErrorBoundary from 'common/ErrorBoundary/ErrorBoundary';
import {Startup} from 'components/index';
import {createDatabase} from 'database/index';
import AppNavigator from 'navigation/AppNavigator';
import {reportError} from 'store/actions';
import {createStore} from 'store/index';
import {ThemeProvider} from 'theme/useTheme';

/** The app, on the services that the phone, the preview or a test hands in. */
export const createApp = services => {
  const store = createStore({
    ...services,
    database: createDatabase(services.database),
  });
  const handleError = error => store.dispatch(reportError(error));

  const App = () => (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <AppFrame>
            <ErrorBoundary onError={handleError}>
              <Startup>
                <AppNavigator />
              </Startup>
            </ErrorBoundary>
          </AppFrame>
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
  return App;
};
