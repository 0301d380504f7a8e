import type { Section } from '@/navigation/types';
import { SettingsScreen } from './SettingsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const settingsSection = {
  Settings: {
    path: 'settings',
    getComponent: () => SettingsScreen,
    menu: { label: 'settings.title', icon: 'settings', group: 'account' },
  },
} satisfies Section;
