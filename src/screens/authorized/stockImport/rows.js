import { normalizeGtin } from '../../../utils/gtin';

const GTIN_LENGTH = 14;

export const FIELD_NAMES = ['gtin', 'name', 'batch', 'expiry', 'qty', 'price'];
export const REQUIRED_FIELD_NAMES = ['gtin', 'expiry', 'qty', 'price'];

// `tone` is a key of `tones`, and `group` a key of GROUP_COLORS.
export const ROW_STATUSES = {
  new: { tone: 'success', group: 'ready' },
  update: { tone: 'info', group: 'ready' },
  draft: { tone: 'neutral', group: 'ready' },
  needs_correction: { tone: 'warning', group: 'needs_correction' },
  refused: { tone: 'error', group: 'refused' },
};

// Each color is a key of `palette`.
export const GROUP_COLORS = {
  ready: 'statusSuccess',
  needs_correction: 'accent',
  refused: 'statusError',
};

export const groupRows = rows =>
  Object.fromEntries(
    Object.keys(GROUP_COLORS).map(group => [
      group,
      rows.filter(row => ROW_STATUSES[row.status].group === group),
    ]),
  );

export const countByStatus = rows =>
  Object.fromEntries(
    ['new', 'update', 'draft'].map(status => [
      status,
      rows.filter(row => row.status === status).length,
    ]),
  );

export const countNewProducts = rows =>
  new Set(rows.filter(row => row.product_name === null).map(row => row.gtin))
    .size;

export const getRowName = row =>
  row.product_name ?? (row.cells.name || row.cells.gtin);

/** `shipped_qty` belongs to a barcode and batch, and a row without `stock` has none yet. */
export const applyCells = (row, cells) => {
  const isSameBatch =
    row.stock !== null &&
    cells.gtin === row.cells.gtin &&
    cells.batch === row.cells.batch;
  return {
    number: row.number,
    cells,
    shipped_qty: isSameBatch ? row.shipped_qty : undefined,
  };
};

/** Returns the other rows that can become, or stop being, duplicates when `row` changes. */
export const listRelatedRows = (rows, row, newGtinText = '') => {
  const newGtin = normalizeGtin(
    newGtinText.replace(/\D/g, '').padStart(GTIN_LENGTH, '0'),
  );
  return rows.filter(
    ({ number, gtin }) =>
      number !== row.number &&
      gtin !== null &&
      (gtin === row.gtin || gtin === newGtin),
  );
};

/** Replaces rows by number. The others keep their identity, so the list does not redraw them. */
export const replaceRows = (rows, changedRows) => {
  const rowsByNumber = new Map(changedRows.map(row => [row.number, row]));
  return rows.map(row => rowsByNumber.get(row.number) ?? row);
};
