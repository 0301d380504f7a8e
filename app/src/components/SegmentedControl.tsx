import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { haptics } from '@/lib/haptics';
import { Box } from './plain';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-2xl bg-neutral-wash px-0.5">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            className="min-h-12 flex-auto rounded-2xl px-0.5 py-1"
            onPress={() => {
              haptics.choice();
              onChange(option.value);
            }}
          >
            <Box
              className={classes(
                'grow items-center justify-center rounded-xl border px-2',
                isChosen ? 'border-outline bg-card' : 'border-transparent bg-transparent',
              )}
            >
              <Text
                variant="meta"
                weight="bold"
                color={isChosen ? 'primary' : 'neutral'}
                className="text-center"
              >
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </View>
  );
}
