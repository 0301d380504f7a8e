import { Platform, Pressable, type PressableProps } from 'react-native';
import { classes } from '@/lib/classes';

const RIPPLE = { color: 'rgba(128, 140, 165, 0.22)', foreground: true };

// Android clips its ripple to the rounded shape; elsewhere a press dims.
const FEEDBACK = Platform.OS === 'android' ? 'overflow-hidden' : 'active:opacity-60';

export const Touchable = ({ className, ...props }: PressableProps) => (
  <Pressable role="button" android_ripple={RIPPLE} className={classes(FEEDBACK, className)} {...props} />
);
