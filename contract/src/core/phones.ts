import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/min';
import { withoutInvisibles } from './pasted-text';

function parsePhone(pasted: string, country: string): PhoneNumber | undefined {
  const typed = withoutInvisibles(pasted);
  const read = (text: string): PhoneNumber | undefined => {
    const phone = parsePhoneNumberFromString(text, isSupportedCountry(country) ? country : undefined);
    return phone?.isPossible() ? phone : undefined;
  };
  // People write 00 for "+" even where the country dials out with another prefix.
  return read(typed) ?? read(typed.replace(/^\s*00/, '+'));
}

/** The number as E.164, reading a national one in the given country; undefined if it cannot be a number. */
export const readPhone = (pasted: string, country: string): string | undefined =>
  parsePhone(pasted, country)?.number;

/** Why a typed number cannot be stored whole. */
export function phoneProblem(typed: string, country: string): string | undefined {
  const phone = parsePhone(typed, country);
  if (!phone) return 'Enter a phone number of that country, or start with + and its code';
  return phone.ext && `Leave out extension ${phone.ext}: the platform stores only the number itself`;
}

/** A number that was stored as one country's, as it would have been typed, if that is also a number of the other's. */
export function asNationalIn(stored: string, formerCountry: string, country: string): string | undefined {
  const [national = ''] = nationalForms(stored);
  const reread = readPhone(national, country);
  return readPhone(national, formerCountry) === stored && reread && reread !== stored ? national : undefined;
}

export const formatPhone = (stored: string): string =>
  parsePhoneNumberFromString(stored)?.formatInternational() ?? stored;

/** A stored number as it is written at home, with and without the trunk prefix. */
export function nationalForms(stored: string): string[] {
  const phone = parsePhoneNumberFromString(stored);
  return phone ? [phone.formatNational(), phone.nationalNumber] : [];
}
