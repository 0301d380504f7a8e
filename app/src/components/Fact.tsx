import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { NO_VALUE } from '@/lib/numbers';
import { IconButton } from './IconButton';
import { Box } from './plain';
import { Text } from './Text';
import { showToast } from './Toast';
import { Touchable } from './Touchable';

interface FactProps {
  label: string;
  /** Text, or a node such as a `StatusPill`. Nothing shows as a dash. */
  value: ReactNode;
  /** Makes the value a link. */
  onPress?(): void;
  /** Adds a button that copies the text. */
  copyable?: boolean;
}

/** A label and its value, as a row of a `RowGroup`. A long value goes beneath its label. */
export function Fact({ label, value, onPress, copyable }: FactProps) {
  const { t } = useTranslation();
  const shown = value ?? NO_VALUE;
  const canCopy = copyable && typeof value === 'string';
  const row = classes(
    'min-h-12 flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-4 gap-y-0.5 py-2.5 pl-4',
    !canCopy && 'pr-4',
  );
  const content = (
    <>
      <Text variant="label" weight="medium" color="muted">
        {label}
      </Text>
      {typeof shown === 'object' ? (
        <Box className="shrink">{shown}</Box>
      ) : (
        <Text variant="label" color={onPress ? 'primary' : 'ink'} className="shrink text-left">
          {shown}
        </Text>
      )}
    </>
  );

  return (
    <Box className="flex-row items-center">
      {onPress ? (
        <Touchable role="link" onPress={() => onPress()} className={row}>
          {content}
        </Touchable>
      ) : (
        <View accessible className={row}>
          {content}
        </View>
      )}
      {canCopy && (
        <IconButton
          icon="copy-outline"
          size={17}
          color="muted"
          label={t('kit.copy', { label })}
          onPress={() => void setStringAsync(value).then(() => showToast(t('kit.copied')))}
        />
      )}
    </Box>
  );
}
