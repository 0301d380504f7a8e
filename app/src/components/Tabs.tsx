import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { classes } from '@/lib/classes';
import { haptics } from '@/lib/haptics';
import { formatCount } from '@/lib/numbers';
import { Box } from './plain';
import type { ChoiceProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

// How much of the tabs before the chosen one stays in view.
const LEAD_IN = 96;

/** Material's scrolling tabs, for an app bar's `toolbar`. */
export function Tabs<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());
  const reveal = (tab: Value, animated: boolean): void =>
    scroller.current?.scrollTo({ x: Math.max(0, (offsets.current.get(tab) ?? 0) - LEAD_IN), animated });

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      onLayout={() => reveal(value, false)}
    >
      <View role="tablist" aria-label={label} className="flex-row px-1">
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isChosen}
              className="min-h-12 flex-row items-center gap-1.5 px-3"
              onLayout={({ nativeEvent }) => {
                offsets.current.set(option.value, nativeEvent.layout.x);
                if (isChosen) reveal(option.value, false);
              }}
              onPress={() => {
                haptics.choice();
                reveal(option.value, true);
                onChange(option.value);
              }}
            >
              <Text variant="label" color={isChosen ? 'primary' : 'muted'}>
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Box
                  className={classes(
                    'min-w-5 items-center rounded-full px-1.5 py-0.5',
                    isChosen ? 'bg-info-wash' : 'bg-neutral-wash',
                  )}
                >
                  <Text variant="micro" color={isChosen ? 'info' : 'neutral'} tabular>
                    {formatCount(option.count)}
                  </Text>
                </Box>
              )}
              {isChosen && (
                <Box className="absolute bottom-0 left-3 right-3 h-[3px] rounded-t-full bg-primary" />
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
