import {
  mailEndpoints,
  merchantEndpoints,
  merchantNoteEndpoints,
  paymentLinkEndpoints,
  profileEndpoints,
  searchEndpoints,
} from '@payments-admin/contract';
import { callsTo } from '../calls';

export const merchantsApi = callsTo(merchantEndpoints);
export const merchantNotesApi = callsTo(merchantNoteEndpoints);
export const searchApi = callsTo(searchEndpoints);
export const profileApi = callsTo(profileEndpoints);
export const mailApi = callsTo(mailEndpoints);
export const paymentLinksApi = callsTo(paymentLinkEndpoints);
