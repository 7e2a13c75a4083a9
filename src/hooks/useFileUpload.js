import { useEffect, useRef, useState } from 'react';
import { getErrorMessage } from '../api/RequestError';
import { MAX_UPLOAD_BYTES } from '../api/uploads';

// The server refused the file itself, so sending it again cannot succeed.
const REFUSED_FILE_STATUSES = [413, 422];

/**
 * Picks one file at a time and sends it through `mutation`, which takes `{ file, signal }`.
 * `onUploaded` receives the response and the LocalFile. `messages` has a text for `tooLarge`,
 * `pickerFailed` and, optionally, `permissionDenied`.
 */
const useFileUpload = (mutation, onUploaded, messages) => {
  const [pickerMessage, setPickerMessage] = useState(null);
  const abortController = useRef();

  useEffect(() => () => abortController.current?.abort(), []);

  const uploadFile = file => {
    abortController.current = new AbortController();
    mutation.mutate(
      { file, signal: abortController.current.signal },
      { onSuccess: response => onUploaded(response, file) },
    );
  };

  const pickAndUpload = async pickFile => {
    mutation.reset();
    setPickerMessage(null);
    try {
      const file = await pickFile();
      if (file?.size > MAX_UPLOAD_BYTES) {
        setPickerMessage(messages.tooLarge);
      } else if (file) {
        uploadFile(file);
      }
    } catch (error) {
      setPickerMessage(
        (error.code === 'permission_denied' && messages.permissionDenied) ||
          messages.pickerFailed,
      );
    }
  };

  const cancelUpload = () => {
    mutation.reset();
    abortController.current.abort();
  };

  return {
    isPending: mutation.isPending,
    fileName: mutation.variables?.file.name,
    errorMessage: mutation.error
      ? getErrorMessage(mutation.error)
      : pickerMessage,
    canRetry:
      mutation.isError &&
      !REFUSED_FILE_STATUSES.includes(mutation.error.status),
    pickAndUpload,
    retryUpload: () => uploadFile(mutation.variables.file),
    cancelUpload,
  };
};

export default useFileUpload;
