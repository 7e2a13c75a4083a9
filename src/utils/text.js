const ASCII_LETTERS = {
  ç: 'c',
  ğ: 'g',
  ı: 'i',
  ö: 'o',
  ş: 's',
  ü: 'u',
  â: 'a',
  î: 'i',
  û: 'u',
};

/** Removes the differences of case and of Turkish letters, for matching. */
export const foldText = text =>
  text
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(/[çğıöşüâîû]/g, letter => ASCII_LETTERS[letter]);

export const createMonogram = name =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .replace(/i/g, 'İ')
    .toUpperCase();

/** Inserts a space after every `groupSize` characters: "104218" becomes "104 218". */
export const groupCharacters = (value, groupSize) =>
  String(value).replace(new RegExp(`(.{${groupSize}})(?=.)`, 'g'), '$1 ');

/** Groups the digits with no-break spaces, so that a number never spans two lines. */
export const formatOrderNumber = orderNumber =>
  groupCharacters(orderNumber, 3).replace(/ /g, '\u00a0');

/**
 * Inserts zero-width spaces between the parts of a long e-mail address or file name. Without them,
 * a line that is too narrow breaks after an arbitrary letter.
 */
export const addBreakOpportunities = text =>
  text.replace(/\S{16,}/g, word =>
    word.replace(/_+/g, '$&\u200b').replace(/@|\.(?=[^\d.])/g, '\u200b$&'),
  );

/** Keeps an amount on one line with its unit: "20 ml", "SPF 50". */
export const joinUnits = text =>
  text.replace(/\d (?=(ml|mg|g|cm|MB)\b(?![çğıöşü]))|SPF (?=\d)/g, match =>
    match.replace(' ', '\u00a0'),
  );

/** Returns a key for idempotent requests. It is unique per member, and not a secret. */
export const createIdempotencyKey = () =>
  `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
