import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { toIsoDate } from './dates';
import { normalizeGtin } from './gtin';

const GROUP_SEPARATOR = '\u001d';
const MAX_PAYLOAD_LENGTH = 200;
const MAX_VARIABLE_LENGTH = 20;

/** Parses YYMMDD. Day 00 is the last day of the month. */
const parseDate = text => {
  if (!/^\d{2}(0[1-9]|1[0-2])\d{2}$/.test(text)) {
    return null;
  }
  const [year, month, day] = text.match(/\d{2}/g).map(Number);
  const dayCount = getDaysInMonth(new Date(2000 + year, month - 1));
  return day <= dayCount
    ? toIsoDate(new Date(2000 + year, month - 1, day || dayCount))
    : null;
};

const parseVariableText = text => (/^[!-z]+$/.test(text) ? text : null);

// By GS1 application identifier. A field without `length` ends at a separator.
const FIELDS = {
  '01': { name: 'gtin', length: 14, parse: normalizeGtin },
  10: { name: 'batch', parse: parseVariableText },
  11: { name: 'productionDate', length: 6, parse: parseDate },
  17: { name: 'expiryDate', length: 6, parse: parseDate },
  21: { name: 'serial', parse: parseVariableText },
};

/** Some scanners drop the separators. A variable field can then end at any character. */
const listValueLengths = (field, text, hasSeparators) => {
  if (field.length) {
    return text.length >= field.length ? [field.length] : [];
  }
  if (hasSeparators) {
    const { length } = text.split(GROUP_SEPARATOR)[0];
    return length <= MAX_VARIABLE_LENGTH ? [length] : [];
  }
  return Array.from(
    { length: Math.min(text.length, MAX_VARIABLE_LENGTH) },
    (_, index) => index + 1,
  );
};

/** Returns every valid segmentation of `text`, each as an object of field values. */
const listSegmentations = (text, hasSeparators, values = {}) => {
  if (text === '') {
    return [values];
  }
  if (text.startsWith(GROUP_SEPARATOR)) {
    return listSegmentations(text.slice(1), hasSeparators, values);
  }
  const field = FIELDS[text.slice(0, 2)];
  if (!field || field.name in values) {
    return [];
  }
  const rest = text.slice(2);
  return listValueLengths(field, rest, hasSeparators).flatMap(length => {
    const value = field.parse(rest.slice(0, length));
    return value === null
      ? []
      : listSegmentations(rest.slice(length), hasSeparators, {
          ...values,
          [field.name]: value,
        });
  });
};

/** Removes the symbology identifier, and converts the printed form "(01)…(17)…". */
const toElementString = text => {
  const payload = text.trim().replace(/^\][A-Za-z]\d/, '');
  return payload.startsWith('(')
    ? payload.replace(/\s*\((\d{2})\)\s*/g, `${GROUP_SEPARATOR}$1`)
    : payload.replace(new RegExp(`^${GROUP_SEPARATOR}`), '');
};

/**
 * Parses a GS1 DataMatrix. Returns null unless it has exactly one valid segmentation.
 *
 * @returns {?{ gtin: string, serial: ?string, batch: string, expiryDate: string }}
 */
export const parseDataMatrix = text => {
  if (text.length > MAX_PAYLOAD_LENGTH) {
    return null;
  }
  const payload = toElementString(text);
  const segmentations = listSegmentations(
    payload,
    payload.includes(GROUP_SEPARATOR),
  ).filter(values => values.gtin && values.batch && values.expiryDate);
  if (segmentations.length !== 1) {
    return null;
  }
  const { gtin, serial = null, batch, expiryDate } = segmentations[0];
  return { gtin, serial, batch, expiryDate };
};

/**
 * Parses an EAN, a UPC or a DataMatrix. A DataMatrix whose other fields are missing or ambiguous
 * still gives its GTIN, where that comes first.
 *
 * @returns {?{ gtin: string, serial: ?string, batch: ?string, expiryDate: ?string }}
 */
export const parseBarcode = text => {
  const dataMatrix = parseDataMatrix(text);
  if (dataMatrix) {
    return dataMatrix;
  }
  const payload = toElementString(text).replace(GROUP_SEPARATOR, '');
  const gtin = normalizeGtin(payload.match(/^01(\d{14})/)?.[1] ?? payload);
  return gtin && { gtin, serial: null, batch: null, expiryDate: null };
};
