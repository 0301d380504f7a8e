import { z } from 'zod';
import { pageOf } from '../core/lists';
import { Permission } from '../core/permissions';
import { Timestamp } from '../core/values';

export const AdminNotification = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  targetRoute: z.string(),
  audience: z.array(Permission),
  read: z.boolean(),
  createdAt: Timestamp,
});
export type AdminNotification = z.infer<typeof AdminNotification>;

export const NotificationPage = pageOf(AdminNotification).extend({ unreadCount: z.int() });
export type NotificationPage = z.infer<typeof NotificationPage>;
