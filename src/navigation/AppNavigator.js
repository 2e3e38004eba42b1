import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useState} from 'react';
import {useStore} from 'react-redux';
import NoticeHost from 'common/Notice/NoticeHost';
import SheetHost from 'common/Sheet/SheetHost';
import {rememberTab} from 'store/actions';
import {selectPreferences} from 'store/selectors';
import {useTheme} from 'theme/useTheme';
import TabBar from './TabBar';
import {TABS} from './tabs';
import TabStack from './TabStack';

const Tabs = createBottomTabNavigator();

// Given no more than it shows, the bar doesn't redraw as pages come and go.
const renderTabBar = ({state, navigation, insets}) => (
  <TabBar
    activeIndex={state.index}
    navigation={navigation}
    bottomInset={insets.bottom}
  />
);

const lastTabOf = state =>
  TABS.find(({name}) => name === selectPreferences(state).lastTab) ?? TABS[0];

const AppNavigator = () => {
  const {dispatch, getState} = useStore();
  const [firstTab] = useState(() => lastTabOf(getState()));
  const {isDark, page} = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: page},
  };

  return (
    <NavigationContainer theme={theme}>
      <SheetHost>
        <Tabs.Navigator
          initialRouteName={firstTab.name}
          backBehavior="history"
          tabBar={renderTabBar}
          screenOptions={{headerShown: false}}
          screenListeners={({route}) => ({
            tabPress: () => dispatch(rememberTab(route.name)),
          })}>
          {TABS.map(({name}) => (
            <Tabs.Screen key={name} name={name} component={TabStack} />
          ))}
        </Tabs.Navigator>
      </SheetHost>
      <NoticeHost />
    </NavigationContainer>
  );
};

export default AppNavigator;
