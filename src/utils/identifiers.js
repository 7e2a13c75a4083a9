import { isValidIBAN } from 'ibantools';
import { groupCharacters } from './text';

// Whitespace, punctuation, and the invisible marks that a paste from contacts or a bank app adds.
const SEPARATORS = /[\s().\-\u200b-\u2015\u202a-\u202e]/g;

export const removeSeparators = text => text.replace(SEPARATORS, '');

export const hasIbanFormat = text => /^TR\d{24}$/i.test(removeSeparators(text));

/** Returns a Turkish IBAN in upper case without spaces, or null if it is invalid. */
export const normalizeIban = text => {
  const iban = removeSeparators(text).toUpperCase();
  return hasIbanFormat(iban) && isValidIBAN(iban) ? iban : null;
};

export const formatIban = iban => groupCharacters(iban, 4);

/** Returns a Turkish phone number in E.164 form, or null if it is invalid. */
export const normalizePhone = text => {
  const match = removeSeparators(text).match(
    /^(?:\+90|0090|90)?0?([2-58]\d{9})$/,
  );
  return match && `+90${match[1]}`;
};

/** "+905550001122" becomes "0555 000 11 22". */
export const formatPhone = phone =>
  phone.replace(/^\+90(\d{3})(\d{3})(\d{2})(\d{2})$/, '0$1 $2 $3 $4');
