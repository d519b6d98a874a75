import { Tabs } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { strings } from '@/i18n';
import { TabBar } from '@/ui/tab-bar';
import { useTheme } from '@/ui/theme';

const TABS = [
  { name: 'index', title: strings.tabs.home, TabIcon: House },
  { name: 'locker', title: strings.tabs.locker, TabIcon: FolderLock },
  { name: 'trends', title: strings.tabs.trends, TabIcon: ChartLine },
  { name: 'ask', title: strings.tabs.ask, TabIcon: MessageCircle },
  { name: 'profile', title: strings.tabs.profile, TabIcon: UserRound },
];

export function TabLayout(): ReactElement {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      {TABS.map(({ name, title, TabIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
