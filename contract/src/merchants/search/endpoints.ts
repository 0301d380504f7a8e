import { read } from '../../core/endpoint';
import { pageOf } from '../../core/lists';
import { ACCESS } from '../../core/permissions';
import { MerchantOptionQuery, MerchantQuery } from '../merchants';
import { FoundMerchantOption, MerchantPage } from './results';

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
    reply: pageOf(FoundMerchantOption),
    topics: ['merchants'],
  }),
};
