import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useFeedback } from '../components';
import { TabBar } from '../components/TabBar';
import { useAccount } from '../hooks/account/useAccount';
import { useUploadSession } from '../hooks/media/useUploadSession';
import { usePreferences } from '../stores/preferences';
import { canOpenPath } from './linking';
import { useMessagingWhileSignedIn } from './messages/useMessagingWhileSignedIn';
import { RouteFrame } from './RouteFrame';
import { getTabs } from './tabs';
import type { TabParams } from './types';
import { useAppNavigation } from './useAppNavigation';

const Tabs = createBottomTabNavigator<TabParams>();

function useOpenPendingLink() {
  const linkTo = useLinkTo();
  const navigation = useAppNavigation();
  const { toast } = useFeedback();
  const path = usePreferences((state) => state.pendingPath);
  useEffect(() => {
    if (!path) return;
    // The navigator takes actions only once its own first effects have run.
    const timer = setTimeout(() => {
      usePreferences.setState({ pendingPath: null });
      if (canOpenPath(path, navigation.getState().routeNames)) linkTo(path);
      else toast('That link isn’t for this account.');
    });
    return () => clearTimeout(timer);
  }, [path, linkTo, navigation, toast]);
}

/** The role's tabs. It stays mounted under every other route while someone is signed in. */
export function TabsRoute() {
  const { role } = useAccount().user;
  const tabs = getTabs(role);
  const { unreadCount } = useMessagingWhileSignedIn();
  useUploadSession();
  useOpenPendingLink();
  // TabBar and Screen apply a phone's safe-area insets only for the bottom position.
  const tabBarPosition = role === 'admin' && Platform.OS === 'web' ? 'top' : 'bottom';

  return (
    <Tabs.Navigator
      initialRouteName={tabs.find((tab) => tab.name === 'Home')?.name}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={({ children }) => <RouteFrame aboveTabs>{children}</RouteFrame>}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs.map(({ name, label = name, icon }, index) => ({
            label,
            icon,
            active: index === state.index,
            count: name === 'Messages' ? unreadCount : 0,
            onPress: () => navigation.navigate(name),
          }))}
        />
      )}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
