import type { MailStatus } from '@payments-admin/contract';
import type { Tone } from '@/theme';

export const MAIL_TONES: Record<MailStatus, Tone> = {
  queued: 'warning',
  sent: 'success',
  kept: 'neutral',
  failed: 'danger',
  unknown: 'warning',
};
