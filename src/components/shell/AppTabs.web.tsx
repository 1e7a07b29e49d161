import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useIsWide } from '@/theme';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

export function AppTabs(): ReactNode {
  const rail = useIsWide();
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} rail={rail} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
