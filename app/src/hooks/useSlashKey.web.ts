import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls back on "/", while this screen is on top and the key is not meant for a text box or a sheet. */
export function useSlashKey(onPress: () => void): void {
  const navigation = useNavigation();
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.key !== '/' || event.metaKey || event.ctrlKey || !navigation.isFocused()) return;
    if (document.querySelector('input:focus, textarea:focus, [aria-modal]')) return;
    event.preventDefault();
    onPress();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
