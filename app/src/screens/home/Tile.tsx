import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, type IconName, IconTile, Text, Touchable } from '@/components';
import { classes } from '@/lib/classes';
import type { Tone } from '@/theme';

interface TileProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  /** How it compares with the previous period, where there is one. */
  change?: ReactNode;
  previous?: string;
  /** Takes a whole row of a phone, for a long value. */
  wide?: boolean;
  /** Opens what is behind the figure, if this admin may see that. */
  onPress: (() => void) | undefined;
}

const BOX = 'grow gap-1 p-3';

export function Tile({ icon, tone, label, value, change, previous, wide, onPress }: TileProps) {
  const { t } = useTranslation();
  const content = (
    <>
      <View className="flex-row items-center gap-1.5">
        <IconTile name={icon} tone={tone} size="tiny" />
        <Text variant="meta" className="shrink">
          {label}
        </Text>
      </View>
      <View className="flex-row items-center justify-between">
        <Text variant="title" tabular className="shrink">
          {value}
        </Text>
        {onPress && <Icon name="chevron-forward" size={16} />}
      </View>
      {previous !== undefined && (
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {change}
          <Text variant="caption">{t('home.previous', { value: previous })}</Text>
        </View>
      )}
    </>
  );
  return (
    <Card
      flush
      role="group"
      className={classes('grow basis-[40%]', wide ? 'min-w-[220px]' : 'min-w-[140px]')}
    >
      {onPress ? (
        <Touchable onPress={onPress} className={BOX}>
          {content}
        </Touchable>
      ) : (
        <View accessible className={BOX}>
          {content}
        </View>
      )}
    </Card>
  );
}
