import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme';
import { Icon, type IconName, IconTile } from './Icon';
import { Box } from './plain';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  hintLines?: number;
  trailing?: ReactNode;
  /** Without it the row is plain text, with no chevron. */
  onPress?(): void;
  disabled?: boolean;
  'aria-label'?: string;
}

const ROW = 'min-h-[60px] flex-row items-center gap-3 px-4 py-2.5';

/** A row of a `RowGroup` that leads somewhere. */
export function MenuRow({
  icon,
  tone,
  title,
  hint,
  hintLines,
  trailing,
  onPress,
  disabled,
  'aria-label': spokenLabel,
}: MenuRowProps) {
  const content = (
    <>
      {icon && <IconTile name={icon} tone={disabled ? 'neutral' : tone} />}
      <Box className="flex-1">
        <Text variant="strong" color={disabled ? 'muted' : 'ink'}>
          {title}
        </Text>
        {hint ? (
          <Text variant="meta" numberOfLines={hintLines}>
            {hint}
          </Text>
        ) : null}
      </Box>
      {trailing}
    </>
  );
  if (!onPress)
    return (
      <View accessible className={ROW}>
        {content}
      </View>
    );
  return (
    <Touchable aria-label={spokenLabel} disabled={disabled} onPress={() => onPress()} className={ROW}>
      {content}
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}
