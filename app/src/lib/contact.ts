import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from '@/components/Toast';

// A tablet may have no dialler, and any device no mail app.
const hand = (url: string): void =>
  void Linking.openURL(url).catch(() => showToast(t('profile.noApp'), 'error'));

export const writeTo = (email: string): void =>
  hand(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`);

export const call = (phone: string): void => hand(`tel:${phone.replace(/[^\d+]/g, '')}`);
