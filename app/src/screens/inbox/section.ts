import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { InboxBadge, InboxScreen } from './InboxScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Inbox: { id?: string } | undefined;
  }
}

export const inboxSection = {
  Inbox: {
    path: 'inbox/:id?',
    getComponent: () => InboxScreen,
    audience: ACCESS.support,
    menu: { label: 'inbox.title', icon: 'chatbubbles', group: 'main', tabRank: 5, Badge: InboxBadge },
  },
} satisfies Section;
