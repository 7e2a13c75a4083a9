import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../../components/view/ScreenLayout';

const ApplicationStatusScreen = () => {
  const { t } = useTranslation();
  return <ScreenLayout title={t('common.tabs.home')} />;
};

export default ApplicationStatusScreen;
