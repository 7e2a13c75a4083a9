import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../api/RequestError';
import { MAX_UPLOAD_BYTES, useCreateUpload } from '../api/uploads';

// The server refused the file itself, so sending it again cannot succeed.
const REFUSED_FILE_STATUSES = [413, 422];

/** Picks one file at a time and uploads it. `onUploaded` receives the Upload. */
const useAttachmentUpload = onUploaded => {
  const { t } = useTranslation();
  const mutation = useCreateUpload();
  const [pickerMessage, setPickerMessage] = useState(null);
  const abortController = useRef();

  useEffect(() => () => abortController.current?.abort(), []);

  const uploadFile = file => {
    abortController.current = new AbortController();
    mutation.mutate(
      { file, signal: abortController.current.signal },
      { onSuccess: upload => onUploaded(upload) },
    );
  };

  const pickAndUpload = async pickFile => {
    mutation.reset();
    setPickerMessage(null);
    try {
      const file = await pickFile();
      if (file?.size > MAX_UPLOAD_BYTES) {
        setPickerMessage(t('profile.attachments.tooLarge'));
      } else if (file) {
        uploadFile(file);
      }
    } catch (error) {
      setPickerMessage(
        error.code === 'permission_denied'
          ? t('profile.attachments.permissionDenied')
          : t('profile.attachments.pickerFailed'),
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
    progress: mutation.progress,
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

export default useAttachmentUpload;
