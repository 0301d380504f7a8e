import type { AuditFilters } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { AuditScreen } from './AuditScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Audit: { [Name in keyof AuditFilters | 'id']?: string } | undefined;
  }
}

export const auditSection = {
  Audit: {
    path: 'audit/:id?',
    getComponent: () => AuditScreen,
    menu: { label: 'audit.title', icon: 'reader', group: 'oversight' },
  },
} satisfies Section;
