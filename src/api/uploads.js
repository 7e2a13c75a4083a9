import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import httpClient from './httpClient';
import { INLINE_ERROR } from './queries';

/** @typedef {import('./schema').components['schemas']['Upload']} Upload */

export const PDF_TYPE = 'application/pdf';
export const JPEG_TYPE = 'image/jpeg';
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

// The timeout covers the whole request: 10 MB at 280 kbit/s.
const UPLOAD_TIMEOUT_MS = 5 * 60 * 1000;
const UPLOAD_MUTATION_KEY = ['upload'];

/** @returns {import('./files').ApiFile} The params of the FileViewer screen. */
export const getUploadFile = upload => ({
  path: `/uploads/${upload.id}`,
  name: upload.file_name,
  type: upload.content_type,
});

/** Sends a LocalFile as the multipart field `file`. */
export const postFile = (url, file, config) => {
  const body = new FormData();
  body.append('file', file.formDataPart);
  return httpClient.post(url, body, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    ...config,
  });
};

/** `mutate({ file, signal })` sends a LocalFile and resolves to an Upload. `progress` is 0 to 1. */
export const useCreateUpload = () => {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: ({ file, signal }) => {
      setProgress(0);
      return postFile('/uploads', file, {
        signal,
        onUploadProgress: event => setProgress(event.progress ?? 0),
      });
    },
    meta: INLINE_ERROR,
  });
  return { ...mutation, progress };
};

/** A form disables its submit button while this is true. */
export const useIsUploading = () =>
  useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
