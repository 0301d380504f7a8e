// JSON, so that the Expo config can read the colours too.
import palettes from './palettes.json';

export type ColorName = keyof typeof palettes.light;
export type Palette = Record<ColorName, string>;

export const PALETTES: Record<'light' | 'dark', Palette> = palettes;

export const FONTS = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extrabold: 'PlusJakartaSans-ExtraBold',
  icons: 'ionicons',
};

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.05)' },
  raised: { boxShadow: '0 6px 16px rgba(15, 23, 42, 0.22)' },
};

/** What a status means. Each tone is a text colour with a wash to sit on. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONE_CLASSES: Record<Tone, { wash: string; border: string; solid: string }> = {
  neutral: { wash: 'bg-neutral-wash', border: 'border-neutral/15', solid: 'bg-neutral' },
  info: { wash: 'bg-info-wash', border: 'border-info/15', solid: 'bg-info' },
  success: { wash: 'bg-success-wash', border: 'border-success/20', solid: 'bg-success' },
  warning: { wash: 'bg-warning-wash', border: 'border-warning/20', solid: 'bg-warning' },
  danger: { wash: 'bg-danger-wash', border: 'border-danger/20', solid: 'bg-danger' },
};
