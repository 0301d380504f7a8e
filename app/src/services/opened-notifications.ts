import { onlineManager } from '@tanstack/react-query';
import { notificationsApi } from '@/api/notifications/notifications.api';
import { isRefusal } from '@/api/refusal';
import { forgetOpened, useOutbox } from '@/stores/outbox';
import { queryClient } from './query-cache';

const RETRY_MS = 30_000;

/** Marks each opened notification read as soon as the server can be told. Returns a function that stops it. */
export function sendOpenedNotifications(): () => void {
  const sending = new Set<string>();

  async function send(id: string): Promise<void> {
    sending.add(id);
    try {
      await notificationsApi.markRead({ id });
      // Until the list has been reread, only the outbox keeps the row from looking unread.
      await queryClient.invalidateQueries({ queryKey: [notificationsApi.list.endpoint.path] });
      forgetOpened(id);
    } catch (error) {
      if (isRefusal(error, 'not_found', 'no_access')) forgetOpened(id);
    }
    sending.delete(id);
  }

  function sendAll(): void {
    if (!onlineManager.isOnline()) return;
    for (const id of useOutbox.getState().opened) if (!sending.has(id)) void send(id);
  }

  const retries = setInterval(sendAll, RETRY_MS);
  const stops = [
    useOutbox.subscribe(sendAll),
    onlineManager.subscribe(sendAll),
    () => clearInterval(retries),
  ];
  return () => stops.forEach((stop) => stop());
}
