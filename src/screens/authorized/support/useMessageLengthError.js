import { useTranslation } from 'react-i18next';
import { MAX_MESSAGE_LENGTH } from '../../../api/support';

/**
 * Returns the error for a `text` past the limit, or undefined. The inputs have no `maxLength`,
 * which would cut pasted text without notice.
 */
const useMessageLengthError = text => {
  const { t } = useTranslation();
  const excessLength = Array.from(text.trim()).length - MAX_MESSAGE_LENGTH;
  return excessLength > 0
    ? t('support.message.tooLong', { excessLength })
    : undefined;
};

export default useMessageLengthError;
