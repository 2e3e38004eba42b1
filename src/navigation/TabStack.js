import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {TABS} from './tabs';

const Stack = createNativeStackNavigator();

const TabStack = ({route}) => {
  const {screens} = TABS.find(({name}) => name === route.name);
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};

export default TabStack;
