import { NavigationContext, NavigationRouteContext, useNavigation, useRoute } from '@react-navigation/native';
import { createElement, useMemo, useState } from 'react';
import { InPaneContext } from '@/hooks/useLayout';
import { type Target, useDirectory } from './directory';
import { Guard } from './Guard';
import type { Navigation } from './types';

function ScreenInPane({ target }: { target: Target }) {
  const { name } = target;
  const { componentOf } = useDirectory();
  const host = useNavigation<Navigation>();
  const { key } = useRoute();
  // The link belongs to the list, so the pane keeps its own parameters, such as its tab.
  const [params, setParams] = useState(target.params);
  const route = useMemo(() => ({ key, name, params }), [key, name, params]);
  const navigation = useMemo(
    () => ({ ...host, setParams: (change: object) => setParams((old) => ({ ...old, ...change })) }),
    [host],
  );

  return (
    <InPaneContext value>
      <NavigationContext value={navigation as never}>
        <NavigationRouteContext value={route}>
          <Guard name={name}>{createElement(componentOf(name), { navigation, route })}</Guard>
        </NavigationRouteContext>
      </NavigationContext>
    </InPaneContext>
  );
}

/**
 * The detail of a list whose rows are another section's records. It draws that section's own screen, named as a
 * target or by a path such as `/merchants/m_1`.
 */
export function LinkedPane({ to }: { to: Target | string }) {
  const { resolve } = useDirectory();
  const target = typeof to === 'string' ? resolve(to) : to;
  return <ScreenInPane key={JSON.stringify(to)} target={target ?? { name: 'NotFound' }} />;
}
