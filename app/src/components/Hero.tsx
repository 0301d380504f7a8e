import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme';
import { Figure } from './Figure';
import { Text } from './Text';

interface HeroProps {
  label: string;
  /** An amount, drawn large. */
  figure?: string;
  /** A name, drawn smaller than a figure and free to wrap. */
  title?: string;
  caption?: string;
  /** Opposite the label: usually a `StatusPill`. */
  badge?: ReactNode;
  /** Text in here takes the `on-hero` colours. */
  children?: ReactNode;
}

export function Hero({ label, figure, title, caption, badge, children }: HeroProps) {
  const colors = useColors();
  return (
    <View className="gap-3 overflow-hidden rounded-3xl bg-hero-middle p-5">
      <LinearGradient
        colors={[colors['hero-start'], colors['hero-middle'], colors['hero-end']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -right-10 -top-12 h-36 w-36 rounded-full bg-on-hero/5" />
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="overline" color="on-hero-muted" className="shrink">
          {label}
        </Text>
        {badge}
      </View>
      <View className="gap-1">
        {figure ? <Figure color="on-hero">{figure}</Figure> : null}
        {title ? (
          <Text variant="title" color="on-hero" className="text-left">
            {title}
          </Text>
        ) : null}
        {caption ? (
          <Text variant="meta" color="on-hero-muted" className="text-left">
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
