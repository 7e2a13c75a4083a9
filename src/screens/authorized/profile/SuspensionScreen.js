import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../../components/view/ScreenLayout';

const SuspensionScreen = () => {
  const { t } = useTranslation();
  return <ScreenLayout title={t('common.tabs.home')} />;
};

export default SuspensionScreen;
