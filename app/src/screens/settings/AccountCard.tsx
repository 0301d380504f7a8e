import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, StatusPill, Text } from '@/components';
import { useSignedIn } from '@/stores/session';

export function AccountCard() {
  const { t } = useTranslation();
  const { user } = useSignedIn();
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={user.name} size={52} />
        <View className="flex-1">
          <Text variant="heading">{user.name}</Text>
          <Text variant="meta">{user.email}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {user.permissions.map((permission) => (
          <StatusPill
            key={permission}
            label={t(
              `settings.permissions.${permission === 'payments.refund' ? 'payments_refund' : permission}`,
            )}
          />
        ))}
      </View>
    </Card>
  );
}
