import { useTranslation } from 'react-i18next';
import { useCreateUpload } from '../api/uploads';
import useFileUpload from './useFileUpload';

/** useFileUpload for attachments, with `progress`. `onUploaded` receives the Upload. */
const useAttachmentUpload = onUploaded => {
  const { t } = useTranslation();
  const mutation = useCreateUpload();
  const uploader = useFileUpload(mutation, upload => onUploaded(upload), {
    tooLarge: t('profile.attachments.tooLarge'),
    pickerFailed: t('profile.attachments.pickerFailed'),
    permissionDenied: t('profile.attachments.permissionDenied'),
  });
  return { ...uploader, progress: mutation.progress };
};

export default useAttachmentUpload;
