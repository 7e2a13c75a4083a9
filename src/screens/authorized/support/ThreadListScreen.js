import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../../components/view/ScreenLayout';

const ThreadListScreen = () => {
  const { t } = useTranslation();
  return <ScreenLayout title={t('common.tabs.support')} />;
};

export default ThreadListScreen;
