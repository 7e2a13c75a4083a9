// Form values are the typed text. A schema names a problem; a `parse` function gives null for it.
import { z } from 'zod';
import { parsePrice } from './priceInput';

const MAX_PRICE_KURUS = 100000000;

export const MAX_QTY = 9999;

export const parseInteger = text =>
  /^\d{1,9}$/.test(text.trim()) ? Number(text) : null;

export const parseKurus = text => parsePrice(text).kurus;

/** `findError(text)` returns a message, or a falsy value for valid text. */
export const createTextSchema = findError =>
  z.string().superRefine((text, context) => {
    const message = findError(text);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
  });

export const createIntegerSchema = (t, min, max) =>
  createTextSchema(text => {
    const value = parseInteger(text);
    return (
      (value === null || value < min || value > max) &&
      t('listings.errors.range', { min, max })
    );
  });

export const createPriceSchema = t =>
  createTextSchema(text => {
    const { kurus, error } = parsePrice(text);
    if (error) {
      return t(`listings.errors.price.${error}`);
    }
    return kurus > MAX_PRICE_KURUS && t('listings.errors.priceTooHigh');
  });

/** Returns `(path, message) => void`, which reports an issue of a refinement. */
export const createReporter = context => (path, message) =>
  context.addIssue({ code: 'custom', path, message });

/** Whether both values are parsed and the first is the smaller. */
export const isBelow = (value, limit) =>
  value !== null && limit !== null && value < limit;

/** Whether both values are parsed and the first is not the larger. */
export const isAtMost = (value, limit) =>
  value !== null && limit !== null && value <= limit;
