import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import TabBar from '../components/layout/TabBar';
import DictateScreen from '../screens/DictateScreen';
import FeedScreen from '../screens/FeedScreen';
import SettingsScreen from '../screens/SettingsScreen';
import {ROUTES} from './routes';

const Tab = createBottomTabNavigator();

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

// The three main screens.
const MainTabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    <Tab.Screen name={ROUTES.dictate} component={DictateScreen} />
    <Tab.Screen name={ROUTES.feed} component={FeedScreen} />
    <Tab.Screen name={ROUTES.settings} component={SettingsScreen} />
  </Tab.Navigator>
);

export default MainTabs;
