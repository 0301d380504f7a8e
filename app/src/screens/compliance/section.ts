import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { ComplianceScreen } from './ComplianceScreen';
import { DocumentScreen } from './documents/DocumentScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Compliance: { id?: string; kind?: string; show?: string; q?: string } | undefined;
    CaseDocument: { id: string; documentId: string; sha256?: string };
  }
}

export const complianceSection = {
  Compliance: {
    path: 'compliance/:id?',
    getComponent: () => ComplianceScreen,
    audience: ACCESS.compliance,
    menu: { label: 'compliance.title', icon: 'shield-checkmark', group: 'main', tabRank: 4 },
  },
  CaseDocument: {
    path: 'compliance/:id/documents/:documentId',
    getComponent: () => DocumentScreen,
    audience: ACCESS.compliance,
    parent: 'Compliance',
  },
} satisfies Section;
