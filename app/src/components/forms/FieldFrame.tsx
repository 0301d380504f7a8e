import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { controlBox } from '../Input';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface FieldFrameProps {
  label: string;
  hint?: string;
  optional?: boolean;
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({ label, hint, optional, error, children }: FieldFrameProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="meta" weight="semibold" color="neutral" className="pl-1">
        {optional ? t('kit.optional', { label }) : label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="meta" color="danger" className="pl-1">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" className="pl-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface PickerBoxProps {
  label: string;
  /** The choice as it reads, if one is made. */
  shown: string | undefined;
  icon?: IconName;
  isInvalid?: boolean;
  onPress(): void;
  onClear?(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerBox({
  label,
  shown,
  icon = 'chevron-down',
  isInvalid,
  onPress,
  onClear,
}: PickerBoxProps) {
  const { t } = useTranslation();
  const clear = shown ? onClear : undefined;
  return (
    <View className={controlBox({ isInvalid })}>
      <Touchable
        aria-label={shown ? `${label}: ${shown}` : label}
        className="min-h-12 flex-1 flex-row items-center gap-2 rounded-2xl px-4"
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Text weight="medium" color={shown ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
          {shown ?? t('kit.choose')}
        </Text>
        {!clear && <Icon name={icon} size={18} />}
      </Touchable>
      {clear && (
        <IconButton
          icon="close-circle"
          size={18}
          color="muted"
          label={t('kit.clear', { label })}
          onPress={clear}
        />
      )}
    </View>
  );
}
