import type { Audience } from '@payments-admin/contract';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconName } from '@/components/Icon';
import type { TextKey } from '@/locales';

/** Every screen's parameters, which are text because they live in its link. Each section adds its own. */
export interface ScreenParams {
  More: undefined;
}

export type ScreenName = keyof ScreenParams;
export type Routes = { [Name in ScreenName]: ScreenParams[Name] };
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;

/** In the order that the sidebar and the More menu list them. */
export const MENU_GROUPS = [
  'main',
  'queues',
  'insights',
  'growth',
  'billing',
  'referrals',
  'operations',
  'oversight',
  'account',
] as const;

export interface MenuEntry {
  label: TextKey;
  /** The filled icon. Its outlined twin is shown at rest. */
  icon: IconName;
  group: (typeof MENU_GROUPS)[number];
  /** The four lowest ranks that an admin may open make their tab bar, and the lowest is where they land. */
  tabRank?: number;
  /** Draws a `CountBadge`. */
  Badge?: ComponentType;
}

export interface ScreenEntry<Name extends ScreenName = ScreenName> {
  /** As in `merchants/:id?`. Other parameters go in the query string. */
  path: string;
  /** A function, so that the screen's module is not run until the screen is opened. */
  getComponent(): ComponentType<ScreenProps<Name>>;
  /** Without one, every admin may open the screen. */
  audience?: Audience;
  menu?: MenuEntry;
  /** For a screen without a menu entry: the one that lights up for it. */
  parent?: ScreenName;
}

export type Section = { [Name in ScreenName]?: ScreenEntry<Name> };
export type Registry = Required<Section>;
