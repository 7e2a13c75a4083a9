import { useTranslation } from 'react-i18next';
import OptionSheet from '../../../components/modals/OptionSheet';

const SORTS = ['relevance', 'price', 'discount', 'expiry', 'newest'];

const SortSheet = sheetProps => {
  const { t } = useTranslation();
  return (
    <OptionSheet
      title={t('search.sortTitle')}
      options={SORTS.map(value => ({
        value,
        label: t(`search.sorts.${value}`),
      }))}
      {...sheetProps}
    />
  );
};

export default SortSheet;
