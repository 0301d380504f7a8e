import { withoutInvisibles } from '@payments-admin/contract';
import { t } from 'i18next';
import { z } from 'zod';

const ADDRESS = /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** Reads an address as typed or pasted. Only a development build may send passwords over plain HTTP. */
export const serverAddressSchema = (allowsHttp: boolean = __DEV__) =>
  z
    .string()
    .overwrite(withoutInvisibles)
    .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`))
    .overwrite((address) => address.replace(/^\w+:\/\/[^/]*/, (origin) => origin.toLowerCase()))
    .overwrite((address) => address.replace(/([^/])(\/api)?\/*$/, '$1'))
    .regex(ADDRESS, t('signIn.server.malformed'))
    .refine((address) => allowsHttp || address.startsWith('https://'), t('signIn.server.needsHttps'));
