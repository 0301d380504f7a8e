import type { Permission } from '@payments-admin/contract';
import { View } from 'react-native';
import { StatusPill } from '@/components';
import { permissionText } from '@/lib/permissions';

export const PermissionPills = ({ permissions }: { permissions: Permission[] }) => (
  <View className="flex-row flex-wrap gap-1.5">
    {permissions.map((permission) => (
      <StatusPill key={permission} label={permissionText(permission)} />
    ))}
  </View>
);
