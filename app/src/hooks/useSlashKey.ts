import noop from 'lodash/noop';

/** iOS and Android give an app no key presses outside a text box. */
export const useSlashKey: (onPress: () => void) => void = noop;
