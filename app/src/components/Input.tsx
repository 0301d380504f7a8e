import type { ReactNode, Ref } from 'react';
import { useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { classes } from '@/lib/classes';
import { useColors, useScheme } from '@/theme';
import { Box } from './plain';

export function controlBox({ isFocused, isInvalid }: { isFocused?: boolean; isInvalid?: boolean }): string {
  const usual = isFocused ? 'border-primary' : 'border-outline';
  return classes(
    'min-h-[50px] flex-row items-center rounded-2xl border bg-card',
    isInvalid ? 'border-danger' : usual,
  );
}

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  /** With `multiline`: starts one line high, not four. */
  grows?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered text box inside every field. */
export function Input({ isInvalid, grows, leading, trailing, onFocus, onBlur, ...props }: InputProps) {
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setFocused] = useState(false);

  return (
    <Box className={controlBox({ isFocused, isInvalid })}>
      {leading && <Box className="-mr-2 pl-4">{leading}</Box>}
      <TextInput
        aria-invalid={isInvalid}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={classes(
          'min-w-0 flex-1 px-4 py-3 font-medium text-[15px] text-ink web:outline-none',
          props.multiline && 'max-h-40',
          props.multiline && !grows ? 'min-h-24' : 'min-h-12',
          grows && 'web:[field-sizing:content]',
        )}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </Box>
  );
}
