import { read } from '../../core/endpoint';
import { pageOf } from '../../core/lists';
import { ACCESS } from '../../core/permissions';
import { MerchantOptionQuery, MerchantQuery, SimilarQuery } from '../merchants';
import { MerchantOptionPage, MerchantPage, SimilarMerchant } from './results';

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
  listSimilar: read('/similar-merchants', {
    access: ACCESS.merchants,
    query: SimilarQuery,
    reply: pageOf(SimilarMerchant),
    topics: ['merchants'],
  }),
};
