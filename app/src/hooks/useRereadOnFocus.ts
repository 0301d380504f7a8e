import type { Endpoint } from '@payments-admin/contract';
import { NavigationContext } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';

/** Reads again when Back returns to the screen, in case the socket has missed something. */
export function useRereadOnFocus(
  { topics }: Endpoint,
  refetch: UseQueryResult['refetch'],
  enabled = true,
): void {
  const navigation = useContext(NavigationContext);
  const isNeeded = enabled && Boolean(topics?.length);
  useEffect(
    () =>
      isNeeded ? navigation?.addListener('focus', () => void refetch({ cancelRefetch: false })) : undefined,
    [isNeeded, navigation, refetch],
  );
}
