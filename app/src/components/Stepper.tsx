import { useMemo } from 'react';
import { View } from 'react-native';
import StepIndicator from 'react-native-step-indicator';
import { useColors } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface StepperProps {
  labels: string[];
  /** The number of steps that are finished. */
  done: number;
  /** All that a screen reader hears. */
  'aria-label': string;
}

export function Stepper({ labels, done, 'aria-label': spokenLabel }: StepperProps) {
  const colors = useColors();
  // The library renders again whenever this object is a new one.
  const styles = useMemo(
    () => ({
      stepIndicatorSize: 26,
      currentStepIndicatorSize: 30,
      separatorStrokeWidth: 2,
      currentStepStrokeWidth: 2,
      stepStrokeCurrentColor: colors.primary,
      separatorFinishedColor: colors.primary,
      separatorUnFinishedColor: colors.outline,
      stepIndicatorFinishedColor: colors.primary,
      stepIndicatorCurrentColor: colors.card,
      stepIndicatorUnFinishedColor: colors['neutral-wash'],
    }),
    [colors],
  );

  return (
    <View accessible role="img" aria-label={spokenLabel} pointerEvents="none">
      <StepIndicator
        stepCount={labels.length}
        currentPosition={done}
        labels={labels}
        customStyles={styles}
        renderStepIndicator={({ position }) =>
          position < done ? (
            <Icon name="checkmark" size={15} color="on-primary" />
          ) : (
            <Text variant="micro" color={position === done ? 'primary' : 'neutral'} allowFontScaling={false}>
              {position + 1}
            </Text>
          )
        }
        renderLabel={({ position, label }) => (
          <Text
            variant="micro"
            weight="medium"
            color={position === done ? 'primary' : 'muted'}
            className="pt-1 text-center"
          >
            {label}
          </Text>
        )}
      />
    </View>
  );
}
