import { read } from '../../core/endpoint';
import { ACCESS } from '../../core/permissions';
import { MerchantOptionQuery, MerchantQuery } from '../merchants';
import { MerchantOptionPage, MerchantPage } from './results';

export const searchEndpoints = {
  listMerchants: read('/merchants', {
    access: ACCESS.merchants,
    query: MerchantQuery,
    reply: MerchantPage,
    topics: ['merchants', 'profiles', 'billing'],
  }),
  listOptions: read('/merchant-options', {
    access: ACCESS.pickMerchant,
    query: MerchantOptionQuery,
    reply: MerchantOptionPage,
    topics: ['merchants'],
  }),
};
