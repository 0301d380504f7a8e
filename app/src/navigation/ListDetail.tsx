import { StackActions, useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { createContext, Fragment, type ReactNode, useCallback, useContext, useMemo, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { BackContext, EmptyState, type IconName } from '@/components';
import { InPaneContext, useLayout } from '@/hooks/useLayout';
import { classes } from '@/lib/classes';
import type { Navigation } from './types';

interface Selection {
  /** The record open beside the list, to mark its row. */
  selectedId: string | undefined;
  /** `params` go into the link with it, for the detail to read. */
  select(id: string, params?: Record<string, string | undefined>): void;
  /** Closes the detail, as after deleting its record. */
  deselect(): void;
}

const SelectionContext = createContext<Selection | null>(null);

/** For either pane of a `ListDetail`. */
export function useSelection(): Selection {
  const selection = useContext(SelectionContext);
  if (!selection) throw new Error('Used outside a ListDetail');
  return selection;
}

/** A row's `selected` and `onPress`. It has neither in a list shown alone, to an admin who may not see the detail. */
export function useSelectable(
  ...[id, params]: Parameters<Selection['select']>
): { selected: boolean; onPress(): void } | null {
  const selection = useContext(SelectionContext);
  return selection && { selected: selection.selectedId === id, onPress: () => selection.select(id, params) };
}

interface ListDetailProps {
  list: ReactNode;
  detail(id: string): ReactNode;
  /** Fills the detail pane until a row is chosen. */
  placeholder: { icon: IconName; title: string; hint?: string };
}

/**
 * The layout of a screen whose path ends in `:id?`. Where there is room, the panes sit side by side and the
 * `id` changes in place. Otherwise choosing a row pushes the same screen with an `id`, showing the detail alone.
 */
export function ListDetail({ list, detail, placeholder }: ListDetailProps) {
  const navigation = useNavigation<Navigation>();
  const { key, name, params } = useRoute();
  const { isSplit } = useLayout();
  const isInPane = useContext(InPaneContext);
  const closePane = useContext(SelectionContext)?.deselect;
  const paneBack = useContext(BackContext);
  const id = (params as { id?: string } | undefined)?.id;

  // Once shown, the list stays mounted, so that turning loses neither its place nor the way back to it.
  const showsList = isSplit || !id;
  const [hasList, setHasList] = useState(showsList);
  if (showsList && !hasList) setHasList(true);

  const deselect = useCallback(() => {
    if (!hasList && closePane) closePane();
    else if (!hasList && navigation.canGoBack()) navigation.goBack();
    else navigation.setParams({ id: undefined } as never);
  }, [hasList, closePane, navigation]);

  const select = useCallback<Selection['select']>(
    (chosen, others) => {
      const change = { ...others, id: chosen };
      if (isSplit || isInPane) return navigation.setParams(change as never);
      const top = navigation.getState().routes.at(-1);
      // The second tap of a double tap finds the detail already on top.
      if (top?.key === key)
        navigation.dispatch(StackActions.push(name, { ...(top.params as object | undefined), ...change }));
    },
    [isSplit, isInPane, key, name, navigation],
  );

  const usualBack = isSplit ? null : deselect;
  const back = isInPane && !hasList ? paneBack : usualBack;

  useFocusEffect(
    useCallback(() => {
      if (showsList || !back || Platform.OS !== 'android') return;
      const backPresses = BackHandler.addEventListener('hardwareBackPress', () => {
        back();
        return true;
      });
      return () => backPresses.remove();
    }, [showsList, back]),
  );

  const selection = useMemo(() => ({ selectedId: id, select, deselect }), [id, select, deselect]);

  return (
    <SelectionContext value={selection}>
      <View className="flex-1 flex-row bg-page">
        {hasList && (
          <View
            aria-hidden={!showsList}
            collapsable={false}
            className={classes(
              'border-outline',
              isSplit ? 'w-1/2 max-w-[380px] border-r' : 'flex-1',
              // Covered, since a list that is not laid out forgets how far it was scrolled.
              !showsList && 'absolute inset-0 web:invisible',
            )}
          >
            {list}
          </View>
        )}
        {(isSplit || Boolean(id)) && (
          <View collapsable={false} className="flex-1 bg-page">
            <BackContext value={back}>
              {id ? <Fragment key={id}>{detail(id)}</Fragment> : <EmptyState {...placeholder} />}
            </BackContext>
          </View>
        )}
      </View>
    </SelectionContext>
  );
}
