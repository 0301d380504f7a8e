import { t } from 'i18next';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { showToast } from '@/components/Toast';
import { type Outbox, Unsent, useOutbox } from '@/stores/outbox';
import type { DeviceSession } from '@/stores/session';
import { type AdminStorage, adminStorage } from './admin-storage';
import { reportCrash } from './crash-reports';

// Each message and draft has a key of its own, so that two browser tabs cannot write over each other's.
const MESSAGE = 'outbox|message|';
const DRAFT = 'outbox|draft|';

const Draft = z.tuple([z.string(), z.string()]);

const entriesOf = ({ messages, drafts }: Outbox): Map<string, string> =>
  new Map([
    ...messages.map((message) => [MESSAGE + message.clientId, JSON.stringify(message)] as const),
    ...Object.entries(drafts).map((draft) => [DRAFT + draft[0], JSON.stringify(draft)] as const),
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
  const [messages, drafts] = await Promise.all([read(MESSAGE, Unsent), read(DRAFT, Draft)]);
  return { messages, drafts: Object.fromEntries(drafts) };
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
    useOutbox.setState(({ messages, drafts }) => ({
      messages: uniqBy([...messages, ...stored.messages], 'clientId').sort((a, b) => a.position - b.position),
      drafts: { ...stored.drafts, ...drafts },
    }));
  }, reportCrash);

  return () => {
    isStopped = true;
    stopSaving();
    useOutbox.setState(useOutbox.getInitialState());
  };
}
