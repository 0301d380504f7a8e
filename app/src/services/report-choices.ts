import { type Comparison, type DatesQuery, Period } from '@payments-admin/contract';
import { useSession } from '@/stores/session';
import { adminStorage } from './admin-storage';

const STORAGE_KEY = 'report-choices';

export interface ReportChoice {
  dates: DatesQuery;
  currency: string;
  compare: Comparison;
}

/** `homeDates` is the last of the periods that Home has too. */
type Remembered = Partial<ReportChoice> & { homeDates?: DatesQuery };

let remembered: Remembered = {};

useSession.subscribe(({ session }) => {
  if (!session) remembered = {};
});

/** What was last chosen on any report. It outlasts a restart, and ends with the session. */
export const rememberedChoices = (): Remembered => remembered;

export function rememberChoices(chosen: Partial<ReportChoice>): void {
  const { session } = useSession.getState();
  if (!session) return;
  const suitsHome = Period.safeParse(chosen.dates?.period).success;
  remembered = { ...remembered, ...chosen, ...(suitsHome && { homeDates: chosen.dates }) };
  void adminStorage('cache', session).setItem(STORAGE_KEY, JSON.stringify(remembered));
}

export async function restoreChoices(): Promise<void> {
  const { session } = useSession.getState();
  if (session) remembered = JSON.parse((await adminStorage('cache', session).getItem(STORAGE_KEY)) ?? '{}');
}
