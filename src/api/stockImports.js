import { useMutation } from '@tanstack/react-query';
import httpClient from './httpClient';
import { LISTING_RESOURCES } from './listings';
import { INLINE_ERROR, useApiMutation } from './queries';
import { postFile } from './uploads';

/** @typedef {import('./schema').components['schemas']['ImportPreview']} ImportPreview */
/** @typedef {import('./schema').components['schemas']['ImportRow']} ImportRow */
/** @typedef {import('./schema').components['schemas']['ImportResult']} ImportResult */

// 10,000 rows are 1.5 MB.
const PUBLISH_TIMEOUT_MS = 2 * 60 * 1000;

// A preview can be megabytes, so the cache drops it with the screen.
const MUTATION_OPTIONS = { meta: INLINE_ERROR, gcTime: 0 };

const selectSourceFields = ({ number, cells, shipped_qty: shippedQty }) => ({
  number,
  cells,
  shipped_qty: shippedQty,
});

/** @returns {Promise<ImportPreview>} */
const previewFile = ({ file, params, signal }) =>
  postFile('/stock-imports/file-previews', file, { params, signal });

/** @returns {Promise<{ rows: ImportRow[] }>} */
const previewRows = rows =>
  httpClient.post('/stock-imports/row-previews', {
    rows: rows.map(selectSourceFields),
  });

/** @returns {Promise<ImportResult>} */
const publishRows = ({ rows, ...fields }) =>
  httpClient.post(
    '/stock-imports',
    { rows: rows.map(selectSourceFields), ...fields },
    { timeout: PUBLISH_TIMEOUT_MS },
  );

/** `params` holds `sheet_index` and the seller's column indexes, if any. */
export const usePreviewFile = () =>
  useMutation({ mutationFn: previewFile, ...MUTATION_OPTIONS });

export const usePreviewRows = () =>
  useMutation({ mutationFn: previewRows, ...MUTATION_OPTIONS });

export const usePublishRows = () =>
  useApiMutation({
    mutationFn: publishRows,
    invalidates: LISTING_RESOURCES,
    ...MUTATION_OPTIONS,
  });
