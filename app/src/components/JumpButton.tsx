import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Button } from './Button';

interface JumpButtonProps {
  towards: 'top' | 'bottom';
  label: string;
  onPress(): void;
}

/** Floats at one end of a scrolled list, and leads to what has arrived there. */
export const JumpButton = ({ towards, ...button }: JumpButtonProps) => (
  <View
    aria-live="polite"
    className={classes('absolute self-center', towards === 'top' ? 'top-1' : 'bottom-1')}
  >
    <Button compact icon={towards === 'top' ? 'arrow-up' : 'arrow-down'} {...button} />
  </View>
);
