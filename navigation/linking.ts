import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';
import { linkBase, linkPaths } from '../data/links';
import { usePreferences } from '../stores/preferences';
import type { RootParams } from './types';

type RouteName = keyof RootParams;

export type LaunchUrlConsumer = () => Promise<string | null>;

/**
 * Returns the launch URL once, because the navigator remounts at each sign-in and sign-out.
 * Create one for each React root: Android starts new activities in the same JavaScript runtime.
 */
export function createLaunchUrlConsumer(): LaunchUrlConsumer {
  let isConsumed = false;
  return async () => {
    if (isConsumed) return null;
    isConsumed = true;
    return getInitialURL();
  };
}

export function canOpenPath(path: string, routeNames: readonly string[]): boolean {
  const routeName = getStateFromPath(path, { screens: linkPaths })?.routes.at(-1)?.name;
  return routeName !== undefined && routeNames.includes(routeName);
}

/**
 * Links for one audience's routes. A link to a subject that is opened before the person is
 * through sign-up waits in the preferences; any other link outside their routes is ignored.
 */
export function linkingFor(
  first: RouteName,
  names: RouteName[],
  arrived: boolean,
  consumeLaunchUrl: LaunchUrlConsumer,
): LinkingOptions<RootParams> {
  return {
    prefixes: [createURL('/'), 'pinnie://', `${linkBase}/`],
    config: { initialRouteName: first, screens: linkPaths },
    getInitialURL: consumeLaunchUrl,
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const target = state?.routes.at(-1)?.name ?? '';
      if (!arrived && linkPaths[target]?.includes(':')) {
        usePreferences.setState({ pendingPath: path.replace(/^\/?/, '/') });
      }
      return canOpenPath(path, names) ? state : undefined;
    },
  };
}
