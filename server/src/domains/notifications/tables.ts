import type { Permission } from '@payments-admin/contract';
import type { Time } from '../../core/db/columns';

declare module '../../core/db/tables' {
  interface Tables {
    notifications: {
      id: string;
      eventKey: string;
      title: string;
      body: string;
      targetRoute: string;
      audience: Permission[];
      createdAt: Time;
    };
    notificationReads: { adminId: string; notificationId: string };
  }
}
