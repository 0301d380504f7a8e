import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { classes } from '@/lib/classes';
import { PlainText } from './plain';

const WEIGHTS = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

const COLORS = {
  ink: 'text-ink',
  muted: 'text-muted',
  primary: 'text-primary',
  'on-primary': 'text-on-primary',
  card: 'text-card',
  neutral: 'text-neutral',
  info: 'text-info',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  'on-hero': 'text-on-hero',
  'on-hero-muted': 'text-on-hero-muted',
};

export type TextColor = keyof typeof COLORS;

const VARIANTS = {
  figure: { size: 'text-[32px] leading-[40px] tracking-[-1px]', weight: 'bold', color: 'ink' },
  title: { size: 'text-[21px] leading-[28px] tracking-[-0.4px]', weight: 'bold', color: 'ink' },
  heading: { size: 'text-[17px] leading-[24px] tracking-[-0.2px]', weight: 'bold', color: 'ink' },
  strong: { size: 'text-[15px] leading-[21px]', weight: 'semibold', color: 'ink' },
  body: { size: 'text-[15px] leading-[22px]', weight: 'regular', color: 'ink' },
  label: { size: 'text-[14px] leading-[20px]', weight: 'semibold', color: 'ink' },
  meta: { size: 'text-[13px] leading-[18px]', weight: 'medium', color: 'muted' },
  caption: { size: 'text-[12px] leading-[16px]', weight: 'medium', color: 'muted' },
  micro: { size: 'text-[11px] leading-[15px]', weight: 'bold', color: 'muted' },
  overline: {
    size: 'text-[11px] leading-[16px] uppercase tracking-[1.2px]',
    weight: 'extrabold',
    color: 'muted',
  },
} as const;

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

const PLAIN_PROPS = new Set(['children', 'numberOfLines', 'allowFontScaling', 'maxFontSizeMultiplier']);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHTS;
  color?: TextColor;
  /** Digits of equal width, for amounts and counts. */
  tabular?: boolean;
}

/** Size, weight and colour come from props; `className` is for layout. */
export function Text({ variant = 'body', weight, color, tabular, className, style, ...props }: TextProps) {
  const preset = VARIANTS[variant];
  const look = classes(
    preset.size,
    WEIGHTS[weight ?? preset.weight],
    COLORS[color ?? preset.color],
    className,
  );
  const digits = tabular ? TABULAR : undefined;

  if (
    !style &&
    typeof props.children !== 'object' &&
    Object.keys(props).every((name) => PLAIN_PROPS.has(name))
  )
    return <PlainText maxFontSizeMultiplier={2} className={look} style={digits} {...props} />;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      // React Native reads `aria-live` only on a view.
      accessibilityLiveRegion={props['aria-live'] && 'polite'}
      className={look}
      style={digits ? [digits, style] : style}
      {...props}
    />
  );
}

export const SectionLabel = (props: TextProps) => <Text role="heading" variant="overline" {...props} />;
