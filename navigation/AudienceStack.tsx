import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';
import { useTheme } from '../theme';
import { ignoreStaleRemovals } from './ignoreStaleRemovals';
import { linkingFor, type LaunchUrlConsumer } from './linking';
import { RouteFrame } from './RouteFrame';
import { routes } from './routes';
import type { Audience, RootParams } from './types';

const Root = createNativeStackNavigator<RootParams>();

const firstRoutes: Partial<Record<Audience, keyof RootParams>> = {
  signedOut: 'Welcome',
  newcomer: 'RolePicker',
  newPro: 'FirstVerification',
};

interface AudienceStackProps {
  audience: Audience;
  consumeLaunchUrl: LaunchUrlConsumer;
}

/** The stack of routes that one audience may open. */
export function AudienceStack({ audience, consumeLaunchUrl }: AudienceStackProps) {
  const { dark, colors } = useTheme();
  const first = firstRoutes[audience] ?? 'Tabs';

  const [names, linking] = useMemo(() => {
    const open = (Object.keys(routes) as (keyof RootParams)[]).filter((name) =>
      routes[name].audience.includes(audience),
    );
    return [open, linkingFor(first, open, first === 'Tabs', consumeLaunchUrl)];
  }, [audience, first, consumeLaunchUrl]);

  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      key={audience}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.background } }}
      documentTitle={{ formatter: () => 'Pinnie' }}
    >
      <Root.Navigator
        initialRouteName={first}
        UNSTABLE_router={ignoreStaleRemovals}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <RouteFrame>{children}</RouteFrame>}
      >
        {names.map((name) => (
          <Root.Screen key={name} name={name} component={routes[name].component as ComponentType} />
        ))}
      </Root.Navigator>
    </NavigationContainer>
  );
}
