import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from '@/components/Toast';

// A tablet may have no dialler, and any device no mail app.
const hand = (url: string): void =>
  void Linking.openURL(url).catch(() => showToast(t('profile.noApp'), 'error'));

export const writeTo = (email: string): void =>
  hand(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`);

/** A comma makes a dialler wait for the answer before it dials the extension. */
export function dialLink(phone: string): string {
  const [number = '', extension] = phone.split(/(?:ext\D*|[x#,;])\s*(?=\d)/i);
  // The trunk prefix in "+44 (0)20" is not dialled.
  const digits = (number.includes('+') ? number.replace('(0)', '') : number).replace(/[^\d+]/g, '');
  return `tel:${digits}${extension ? `,${extension.replace(/\D/g, '')}` : ''}`;
}

export const call = (phone: string): void => hand(dialLink(phone));
