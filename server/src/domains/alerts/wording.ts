import { countryName, type PaymentSlice, type TransactionSource } from '@payments-admin/contract';
import { DateTime } from 'luxon';
import type { Db } from '../../core/db/tables';
import type { Incident } from './detector/success-rate';

const PAYMENTS: Record<TransactionSource, string> = {
  booking: 'Booking payments',
  pos: 'POS payments',
  collect: 'Collect payments',
  online: 'Online payments',
  hardware: 'Hardware payments',
};

// From an ASCII sign to its full-width twin.
const FULL_WIDTH = 0xfee0;

async function nameOf(db: Db, { country, region, source, merchantId }: PaymentSlice): Promise<string> {
  if (merchantId) {
    const merchant = await db
      .selectFrom('merchants')
      .select('tradingName')
      .where('id', '=', merchantId)
      .executeTakeFirst();
    return `Payments at ${merchant?.tradingName ?? merchantId}`;
  }
  if (!country) return source ? PAYMENTS[source] : 'All payments';
  return `${source ? PAYMENTS[source] : 'Payments'} in ${region ?? countryName(country)}`;
}

export async function describeIncident(db: Db, { slice, outcome }: Incident) {
  const { attempts, succeeded, expected } = outcome;
  const percent = (count: number): string => `${Math.round((100 * count) / attempts)}%`;
  return {
    title: `${await nameOf(db, slice)}: ${percent(succeeded)} succeed, usually ${percent(expected)}`,
    detail: `${attempts - succeeded} of the last ${attempts} failed`,
  };
}

export const describeSilence = (newest: number, zone: string) => ({
  title: `No payments since ${DateTime.fromMillis(newest, { zone, locale: 'en-GB' }).toFormat("HH:mm 'on' d MMM")}`,
  detail: 'The platform usually sends many at these hours',
});

/** A chat would read these, in a merchant's or a region's name, as mentions and links. */
export const withoutMarkup = (text: string): string =>
  text.replace(/[<>@[\]]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + FULL_WIDTH));
