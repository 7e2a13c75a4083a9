const GTIN_LENGTH = 14;
const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;

const hasValidCheckDigit = gtin =>
  Array.from(gtin).reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  ) %
    10 ===
  0;

/** Returns the 14-digit form of a GTIN-8, -12, -13 or -14, or null if `text` is not valid. */
export const normalizeGtin = text => {
  const digits = text.replace(/[\s-]/g, '');
  const gtin = digits.padStart(GTIN_LENGTH, '0');
  return GTIN_PATTERN.test(digits) && hasValidCheckDigit(gtin) ? gtin : null;
};

/** Returns a 14-digit GTIN as a box prints it: as EAN-8 or EAN-13 where it fits. */
export const formatGtin = gtin => gtin.replace(/^(0{6}|0)/, '');
