import { useTranslation } from 'react-i18next';
import AttachmentRow from '../../../../components/view/AttachmentRow';
import FlagRow from './FlagRow';

const LicenseDocument = ({ upload }) => {
  const { t } = useTranslation();
  return upload ? (
    <AttachmentRow upload={upload} />
  ) : (
    <FlagRow tone="warning" message={t('staff.flags.noDocument')} />
  );
};

export default LicenseDocument;
