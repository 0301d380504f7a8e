import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { CommandsScreen } from './CommandsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Commands: { id?: string; show?: string; targetType?: string; targetId?: string } | undefined;
  }
}

export const commandsSection = {
  Commands: {
    path: 'commands/:id?',
    getComponent: () => CommandsScreen,
    audience: ACCESS.commands,
    menu: { label: 'commands.title', icon: 'cloud-upload', group: 'queues' },
  },
} satisfies Section;
