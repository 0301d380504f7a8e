import type { CaseDetail } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { messageOf } from '@/api/refusal';
import { Banner, Button, Card, IconTile, OptionSheet, Text } from '@/components';
import { useAssignCase, useOfficers } from '@/hooks/useCompliance';
import { useSignedIn } from '@/stores/session';
import { describeHolder, describeWait } from './words';

/** Who holds an open case, with the ways to change that. */
export function CaseHolder({ record }: { record: CaseDetail }) {
  const { t } = useTranslation();
  const { user } = useSignedIn();
  const assign = useAssignCase(record.id);
  const officers = useOfficers().data ?? [];
  // The sheet acts on the case as it was when it opened.
  const [seen, setSeen] = useState<CaseDetail>();
  // A reply can be lost though the change was made.
  const problem = assign.variables?.adminId === record.assigneeId ? null : assign.error;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <IconTile name="person-outline" tone={record.assigneeId === null ? 'neutral' : 'info'} />
        <View className="min-w-24 flex-1">
          <Text variant="strong">{describeHolder(record, user.id)}</Text>
          <Text variant="meta">{describeWait(record)}</Text>
        </View>
        <View className="flex-row gap-2">
          <Button
            writes
            compact
            variant="outlined"
            label={t(record.assigneeId === null ? 'compliance.holder.assign' : 'compliance.holder.change')}
            disabled={assign.isPending}
            onPress={() => setSeen(record)}
          />
          {record.assigneeId === null && (
            <Button
              writes
              compact
              variant="tonal"
              label={t('compliance.holder.take')}
              busy={assign.isPending}
              onPress={() => assign.mutate({ adminId: user.id })}
            />
          )}
        </View>
      </View>
      {problem && <Banner tone="danger" message={messageOf(problem)} />}
      {seen && (
        <OptionSheet<string | null>
          title={t('compliance.holder.question')}
          options={[
            { value: user.id, label: t('compliance.holder.me') },
            { value: null, label: t('compliance.holder.nobody'), hint: t('compliance.holder.letGo') },
            ...officers
              .filter(({ id }) => id !== user.id)
              .map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={seen.assigneeId}
          onChoose={(adminId) => assign.mutate({ adminId, version: seen.version })}
          onClose={() => setSeen(undefined)}
        />
      )}
    </Card>
  );
}
