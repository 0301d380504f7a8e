import { isAllowed, type Permission } from '@payments-admin/contract';
import { getStateFromPath } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { type ComponentType, createContext, useContext } from 'react';
import { MENU_GROUPS, type MenuEntry, type Registry, type ScreenName } from './types';

const TAB_COUNT = 4;

export type Destination = MenuEntry & { name: ScreenName };

export const MORE: Destination = { name: 'More', label: 'navigation.more', icon: 'grid', group: 'main' };

/** More comes last, and stands for whatever is not listed before it. */
export const indexOfCurrent = (destinations: Destination[], current: ScreenName): number =>
  destinations.findIndex(({ name }) => name === current || name === MORE.name);

export interface Target {
  name: ScreenName;
  params?: object;
}

type AnyScreen = ComponentType<{ navigation: object; route: object }>;

/** The registry as one admin sees it. */
export interface Directory {
  /** React Navigation compiles the paths once for each such object. */
  linkConfig: { screens: Record<ScreenName, string> };
  groups: { group: MenuEntry['group']; destinations: Destination[] }[];
  tabs: Destination[];
  rail: Destination[];
  landing: ScreenName;
  canOpen(name: ScreenName): boolean;
  componentOf(name: ScreenName): AnyScreen;
  /** The screen at a path such as `/merchants/m_1`, if there is one. */
  resolve(path: string): Target | undefined;
  /** The menu entry that stands for a screen. */
  destinationOf(name: ScreenName): ScreenName;
}

export function buildDirectory(registry: Registry, permissions: readonly Permission[]): Directory {
  const linkConfig = { screens: mapValues(registry, (screen) => screen.path) };
  const canOpen = (name: ScreenName): boolean => {
    const { audience } = registry[name];
    return !audience || isAllowed(permissions, audience);
  };
  const allowed = (Object.keys(registry) as ScreenName[]).filter(canOpen).flatMap((name) => {
    const { menu } = registry[name];
    return menu ? [{ ...menu, name }] : [];
  });
  const ranked = sortBy(allowed, 'tabRank');
  const groups = MENU_GROUPS.map((group) => ({
    group,
    destinations: ranked.filter((entry) => entry.group === group),
  })).filter(({ destinations }) => destinations.length > 0);
  const listed = groups.flatMap(({ destinations }) => destinations);
  const rankedTabs = ranked.filter((entry) => entry.tabRank !== undefined).slice(0, TAB_COUNT);
  // Someone with only Growth or Operations still gets their first section as a tab.
  const tabs = rankedTabs.length > 0 ? rankedTabs : listed.slice(0, 1);

  return {
    linkConfig,
    groups,
    tabs,
    rail: union(
      tabs,
      listed.filter(({ group }) => group === 'main'),
      [MORE],
    ),
    landing: tabs[0]?.name ?? 'More',
    canOpen,
    componentOf: (name) => registry[name].getComponent() as AnyScreen,
    resolve(path) {
      const target = getStateFromPath(path, linkConfig)?.routes[0] as Target | undefined;
      return target?.name === 'NotFound' ? undefined : target;
    },
    destinationOf: (name) => registry[name].parent ?? name,
  };
}

// Screens reach the registry through this, since the registry imports them.
export const DirectoryContext = createContext<Directory | null>(null);

export function useDirectory(): Directory {
  const directory = useContext(DirectoryContext);
  if (!directory) throw new Error('Used outside the signed-in console');
  return directory;
}
