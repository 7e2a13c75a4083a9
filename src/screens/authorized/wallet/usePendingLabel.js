import { useTranslation } from 'react-i18next';
import useFormatters from '../../../hooks/useFormatters';
import { countDaysUntil } from '../../../utils/dates';

/** Says when the pending amount arrives. `patternName` formats a date after tomorrow. */
const usePendingLabel = (pendingDate, patternName) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (!pendingDate) {
    return t('wallet.pending.undated');
  }
  const dayCount = countDaysUntil(pendingDate);
  if (dayCount <= 0) {
    return t('wallet.pending.today');
  }
  return dayCount === 1
    ? t('wallet.pending.tomorrow')
    : t('wallet.pending.onDate', {
        date: formatDate(pendingDate, patternName),
      });
};

export default usePendingLabel;
