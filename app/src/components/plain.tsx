import type { ComponentType, ReactNode } from 'react';
import { Text, type TextProps, type TextStyle, View, type ViewStyle } from 'react-native';

// Most of a screen is views and text that take no events. These allow only what means the same in CSS, so that a
// browser can draw them as bare elements.

export interface BoxProps {
  className?: string;
  style?: Pick<ViewStyle, 'width' | 'height' | 'boxShadow' | 'paddingTop' | 'paddingBottom'>;
  'aria-hidden'?: boolean;
  children?: ReactNode;
}

export interface PlainTextProps
  extends
    Omit<BoxProps, 'style'>,
    Pick<TextProps, 'numberOfLines' | 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  style?: Pick<TextStyle, 'color' | 'fontSize' | 'fontVariant'>;
}

export const Box = View as ComponentType<BoxProps>;

/** Holds no other text element. */
export const PlainText = Text as ComponentType<PlainTextProps>;

/** What holds each row of a `RecyclingList`, where FlashList's own is too slow. */
export const ListCell: ComponentType | undefined = undefined;
