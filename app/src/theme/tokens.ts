// Tailwind reads this file too, so it imports nothing.

const light = {
  primary: '#2563eb',
  'on-primary': '#ffffff',
  page: '#f9fafb',
  card: '#ffffff',
  line: '#f3f4f6',
  outline: '#e5e7eb',
  ink: '#111827',
  muted: '#6b7280',
  neutral: '#4b5563',
  'neutral-wash': '#f3f4f6',
  info: '#1d4ed8',
  'info-wash': '#dbeafe',
  success: '#047857',
  'success-wash': '#ecfdf5',
  warning: '#b45309',
  'warning-wash': '#fffbeb',
  danger: '#be123c',
  'danger-wash': '#fff1f2',
  'hero-start': '#2f6ae0',
  'hero-middle': '#1f56c4',
  'hero-end': '#143b8f',
  'on-hero': '#ffffff',
  'on-hero-muted': '#eff6ff',
  scrim: '#030712',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  primary: '#8ab0ff',
  'on-primary': '#0b1f4d',
  page: '#0b1120',
  card: '#151e32',
  line: '#1f2a42',
  outline: '#2f3c59',
  ink: '#e6eaf2',
  muted: '#9aa7bd',
  neutral: '#b6c1d4',
  'neutral-wash': '#1f2a42',
  info: '#bcd2ff',
  'info-wash': '#1c3163',
  success: '#6ee7b7',
  'success-wash': '#0c2e25',
  warning: '#fcd34d',
  'warning-wash': '#33260a',
  danger: '#fda4af',
  'danger-wash': '#3a121d',
  'hero-start': '#1f56c4',
  'hero-middle': '#1a49aa',
  'hero-end': '#143b8f',
  'on-hero': '#ffffff',
  'on-hero-muted': '#dbeafe',
  scrim: '#000000',
};

export const PALETTES = { light, dark };

export const FONTS = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extrabold: 'PlusJakartaSans-ExtraBold',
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
