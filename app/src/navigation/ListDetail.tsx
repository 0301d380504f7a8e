import { StackActions, useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { createContext, Fragment, type ReactNode, useCallback, useContext, useMemo, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { BackContext, EmptyState, type IconName } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { classes } from '@/lib/classes';
import type { Navigation } from './types';

interface Selection {
  /** The record open beside the list, to mark its row. */
  selectedId: string | undefined;
  select(id: string): void;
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
  const id = (params as { id?: string } | undefined)?.id;

  // Once shown, the list stays mounted, so that rotating loses neither its place nor the way back to it.
  const showsList = isSplit || !id;
  const [hasList, setHasList] = useState(showsList);
  if (showsList && !hasList) setHasList(true);

  const deselect = useCallback(() => {
    if (!hasList && navigation.canGoBack()) navigation.goBack();
    else navigation.setParams({ id: undefined } as never);
  }, [hasList, navigation]);

  const select = useCallback(
    (chosen: string) => {
      if (isSplit) return navigation.setParams({ id: chosen } as never);
      const top = navigation.getState().routes.at(-1);
      // The second tap of a double tap finds the detail already on top.
      if (top?.key === key)
        navigation.dispatch(StackActions.push(name, { ...(top.params as object | undefined), id: chosen }));
    },
    [isSplit, key, name, navigation],
  );

  useFocusEffect(
    useCallback(() => {
      if (showsList || Platform.OS !== 'android') return;
      const backPresses = BackHandler.addEventListener('hardwareBackPress', () => {
        deselect();
        return true;
      });
      return () => backPresses.remove();
    }, [showsList, deselect]),
  );

  const selection = useMemo(() => ({ selectedId: id, select, deselect }), [id, select, deselect]);

  return (
    <SelectionContext value={selection}>
      <View className="flex-1 flex-row bg-page">
        {hasList && (
          <View
            className={classes(
              'border-outline',
              isSplit ? 'w-[380px] border-r' : 'flex-1',
              !showsList && 'hidden',
            )}
          >
            {list}
          </View>
        )}
        {(isSplit || Boolean(id)) && (
          <View className="flex-1">
            <BackContext value={isSplit ? null : deselect}>
              {id ? <Fragment key={id}>{detail(id)}</Fragment> : <EmptyState {...placeholder} />}
            </BackContext>
          </View>
        )}
      </View>
    </SelectionContext>
  );
}
