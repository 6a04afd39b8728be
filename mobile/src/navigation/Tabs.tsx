import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common/Icon';
import { FONTS } from '../constants/typography';
import { useColors } from '../contexts/ThemeContext';
import { useMemoNotificationLink } from '../hooks/useMemoNotificationLink';
import { DiaryScreen } from '../screens/diary/DiaryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MedicationsScreen } from '../screens/medications/MedicationsScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { TrendsScreen } from '../screens/trends/TrendsScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 58;

function createTabOptions(focusedIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        color={focused ? 'brandText' : 'textMuted'}
        size={24}
      />
    ),
  };
}

export function Tabs(): ReactElement {
  const colors = useColors();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  useMemoNotificationLink();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brandText,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: FONTS.regular,
          fontSize: 11,
          lineHeight: 14,
          marginHorizontal: -5,
          maxWidth: 80,
        },
        tabBarStyle: { height, borderTopWidth: 0, elevation: 0 },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('home', 'home-outline')}
      />
      <Tab.Screen
        name="Diary"
        component={DiaryScreen}
        options={createTabOptions('book', 'book-outline')}
      />
      <Tab.Screen
        name="Medications"
        component={MedicationsScreen}
        options={createTabOptions('medkit', 'medkit-outline')}
      />
      <Tab.Screen
        name="Trends"
        component={TrendsScreen}
        options={createTabOptions('bar-chart', 'bar-chart-outline')}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={createTabOptions('person', 'person-outline')}
      />
    </Tab.Navigator>
  );
}
