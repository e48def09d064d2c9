import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Glyph } from '../components';
import type { Role } from '../data/account/records';
import type { AreaParams } from './areaParams';

export type TabName =
  | 'Discover'
  | 'Teams'
  | 'Bookings'
  | 'Calendar'
  | 'Home'
  | 'Messages'
  | 'Family'
  | 'Profile'
  | 'Media'
  | 'Checks'
  | 'Consents'
  | 'Reports'
  | 'Account';

export type TabParams = Record<TabName, undefined>;

/** Params are strings, since in a browser they live in the address. */
export type RootParams = { [Name in keyof AreaParams]: AreaParams[Name] } & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type RouteProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

/** Who is looking: someone with a role, or someone still on their way to having one. */
export type Audience = Role | 'signedOut' | 'newcomer' | 'newPro';

/** An area's routes. A route exists only for its audience, so no link can reach it otherwise. */
export type Routes<Params> = {
  [Name in keyof Params & keyof RootParams]: {
    component: ComponentType<RouteProps<Name>>;
    audience: readonly Audience[];
  };
};

export interface TabSpec {
  component: ComponentType;
  icon: Glyph;
  /** Where it differs from the tab's name. */
  label?: string;
}

export type AreaTabs = Partial<Record<TabName, TabSpec>>;
