import { t } from 'i18next';

export interface PushMessage {
  title: string;
}

/** Where a push vendor would plug in. */
export interface PushService {
  register(): Promise<void>;
  /** Returns a function that stops it. */
  onReceive(listener: (message: PushMessage) => void): () => void;
}

/** Has no vendor behind it, so it delivers only its own test, and nothing wakes a closed app. */
function createLocalPush(): PushService & { emitTest(): void } {
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    register: () => Promise.resolve(),
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitTest: () => listeners.forEach((listener) => listener({ title: t('notifications.test') })),
  };
}

export const localPush = createLocalPush();

export const pushService: PushService = localPush;
