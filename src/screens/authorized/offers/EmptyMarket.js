import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/view/EmptyState';

const EmptyMarket = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="tag-plus-outline"
      title={t('offers.emptyMarket.title')}
      actionLabel={t('offers.emptyMarket.action')}
      onAction={() => navigation.navigate('ListingEditor', {})}
    />
  );
};

export default EmptyMarket;
