import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TABS } from './TabBar';

export function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
