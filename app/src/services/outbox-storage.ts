import { maskCardNumbers } from '@payments-admin/contract';
import { t } from 'i18next';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { showToast } from '@/components/Toast';
import { type Outbox, Unsent, useOutbox } from '@/stores/outbox';
import type { DeviceSession } from '@/stores/session';
import { type AdminStorage, adminStorage } from './admin-storage';
import { reportCrash } from './crash-reports';

// Each entry has a key of its own, so that two browser tabs cannot write over each other's.
const MESSAGE = 'outbox|message|';
const DRAFT = 'outbox|draft|';
const OPENED = 'outbox|opened|';

const Draft = z.tuple([z.string(), z.string()]);

const entriesOf = ({ messages, drafts, opened }: Outbox): Map<string, string> =>
  new Map([
    ...messages.map((message) => [MESSAGE + message.clientId, JSON.stringify(message)] as const),
    ...Object.entries(drafts).map(
      ([id, text]) => [DRAFT + id, JSON.stringify([id, maskCardNumbers(text)])] as const,
    ),
    ...opened.map((id) => [OPENED + id, JSON.stringify(id)] as const),
  ]);

function saveChanges(storage: AdminStorage, outbox: Outbox, previous: Outbox): Promise<unknown> {
  const [now, before] = [entriesOf(outbox), entriesOf(previous)];
  return Promise.all([
    ...[...now].map(([key, value]) => before.get(key) !== value && storage.setItem(key, value)),
    ...[...before.keys()].map((key) => !now.has(key) && storage.removeItem(key)),
  ]);
}

async function load(storage: AdminStorage): Promise<Outbox> {
  const read = async <Item>(keyStart: string, item: z.ZodType<Item>): Promise<Item[]> =>
    (await storage.getItemsUnder(keyStart)).map((stored) => item.parse(JSON.parse(stored)));
  const [messages, drafts, opened] = await Promise.all([
    read(MESSAGE, Unsent),
    read(DRAFT, Draft),
    read(OPENED, z.string()),
  ]);
  return { messages, drafts: Object.fromEntries(drafts), opened };
}

/** Fills the outbox from the admin's storage, and stores every change. Returns a function that stops it. */
export function storeOutbox(session: DeviceSession): () => void {
  const storage = adminStorage('unsent', session);
  let isStopped = false;

  const stopSaving = useOutbox.subscribe((outbox, previous) => {
    saveChanges(storage, outbox, previous).catch(() => showToast(t('inbox.notStored'), 'error'));
  });

  load(storage).then((stored) => {
    if (isStopped) return;
    useOutbox.setState(({ messages, drafts, opened }) => ({
      messages: uniqBy([...messages, ...stored.messages], 'clientId').sort((a, b) => a.position - b.position),
      drafts: { ...stored.drafts, ...drafts },
      opened: union(stored.opened, opened),
    }));
  }, reportCrash);

  return () => {
    isStopped = true;
    stopSaving();
    useOutbox.setState(useOutbox.getInitialState());
  };
}
