import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import type { Routes } from './types';

export { keepAddressesPrivate as watchIncomingLinks } from './private-addresses.web';

export const incomingLinks: Partial<LinkingOptions<Routes>> = {
  // An optional `:id?` that is left out would leave its slash behind, as in `/merchants/?q=`.
  getPathFromState: (state, config) => getPathFromState(state, config).replace(/(.)\/\?/, '$1?'),
};
