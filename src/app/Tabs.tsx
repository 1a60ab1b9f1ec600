import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DhikrScreen } from '../screens/dhikr/DhikrScreen';
import { DuasScreen } from '../screens/duas/DuasScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { QuranScreen } from '../screens/quran/QuranScreen';
import type { TabParams } from '../screens/routes';
import { renderFocusGate } from './FocusGate';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={renderFocusGate}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Quran" getComponent={() => QuranScreen} />
      <Tab.Screen name="Dhikr" getComponent={() => DhikrScreen} />
      <Tab.Screen name="Duas" getComponent={() => DuasScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
