import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IsTabScreenContext, useIsWideLayout } from '../ui/layout';
import { TabBar } from '../ui/TabBar';

const TABS = [
  { routeName: 'index', labelKey: 'home', icon: House },
  { routeName: 'calendar', labelKey: 'calendar', icon: CalendarDays },
  { routeName: 'map', labelKey: 'map', icon: MapIcon },
  { routeName: 'insights', labelKey: 'insights', icon: ChartColumn },
  { routeName: 'settings', labelKey: 'settings', icon: Settings },
] as const;

function RouteTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const items = TABS.map(({ routeName, labelKey, icon }) => ({
    label: t(`common.tabs.${labelKey}`),
    icon,
    isSelected: state.routes[state.index]?.name === routeName,
    onPress: () => navigation.navigate(routeName),
  }));
  return <TabBar items={items} />;
}

export function TabsLayout(): ReactNode {
  const tabBarPosition = useIsWideLayout() ? 'left' : 'bottom';
  return (
    <IsTabScreenContext value={true}>
      <Tabs
        tabBar={(props) => <RouteTabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition }}
      />
    </IsTabScreenContext>
  );
}
