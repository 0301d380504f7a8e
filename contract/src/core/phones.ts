import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { withoutInvisibles } from './pasted-text';

/** The number as E.164, reading a national one in the given country; undefined if it cannot be a number. */
export function readPhone(pasted: string, country: string): string | undefined {
  const typed = withoutInvisibles(pasted);
  const read = (text: string): string | undefined => {
    const phone = parsePhoneNumberFromString(text, isSupportedCountry(country) ? country : undefined);
    return phone?.isPossible() ? phone.number : undefined;
  };
  // People write 00 for "+" even where the country dials out with another prefix.
  return read(typed) ?? read(typed.replace(/^\s*00/, '+'));
}

export const formatPhone = (stored: string): string =>
  parsePhoneNumberFromString(stored)?.formatInternational() ?? stored;

/** A stored number as it is written at home, with and without the trunk prefix. */
export function nationalForms(stored: string): string[] {
  const phone = parsePhoneNumberFromString(stored);
  return phone ? [phone.formatNational(), phone.nationalNumber] : [];
}
