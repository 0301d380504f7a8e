import { View } from 'react-native';
import { Avatar, Card, Text } from '@/components';
import { useSignedIn } from '@/stores/session';
import { PermissionPills } from '../team/PermissionPills';

export function AccountCard() {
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
      <PermissionPills permissions={user.permissions} />
    </Card>
  );
}
