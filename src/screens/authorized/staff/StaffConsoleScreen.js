import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../../components/view/ScreenLayout';

const StaffConsoleScreen = () => {
  const { t } = useTranslation();
  return <ScreenLayout title={t('common.tabs.home')} />;
};

export default StaffConsoleScreen;
