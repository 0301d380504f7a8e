import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDirectory } from './directory';
import type { Routes, ScreenName } from './types';

export const navigationRef = createNavigationContainerRef<Routes>();

type Params<Name extends ScreenName> = undefined extends Routes[Name]
  ? [params?: Routes[Name]]
  : [params: Routes[Name]];

interface Links {
  canOpen(name: ScreenName): boolean;
  /** Opens a screen on top of this one, so that Back returns here. */
  open<Name extends ScreenName>(name: Name, ...params: Params<Name>): void;
  /** An `onPress` for a path such as a `targetRoute`; undefined if it leads nowhere that this admin may go. */
  linkTo(path: string): (() => void) | undefined;
}

const push = (name: ScreenName, params?: object): void =>
  navigationRef.dispatch(StackActions.push(name, params));

export function useLinks(): Links {
  const { canOpen, resolve } = useDirectory();
  return useMemo(
    () => ({
      canOpen,
      open: (name, ...[params]) => push(name, params),
      linkTo(path) {
        const target = resolve(path);
        return target && canOpen(target.name) ? () => push(target.name, target.params) : undefined;
      },
    }),
    [canOpen, resolve],
  );
}

/** Starts afresh at a destination, as the tab bar and the sidebar do. */
export const switchTo = (name: ScreenName): void => navigationRef.reset({ index: 0, routes: [{ name }] });
