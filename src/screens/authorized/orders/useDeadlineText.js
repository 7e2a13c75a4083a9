import { useTranslation } from 'react-i18next';
import useFormatters from '../../../hooks/useFormatters';
import { countDaysUntil } from '../../../utils/dates';

const RELATIVE_DAY_KEYS = { 0: 'orders.today', 1: 'orders.tomorrow' };

/** Returns an order's next deadline in words, such as "Son kargo günü yarın", or null. */
const useDeadlineText = deadline => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (!deadline) {
    return null;
  }
  const relativeDayKey = RELATIVE_DAY_KEYS[countDaysUntil(deadline.due_at)];
  return t(`orders.deadline.${deadline.kind}`, {
    day: relativeDayKey
      ? t(relativeDayKey)
      : formatDate(deadline.due_at, 'day'),
    time: formatDate(deadline.due_at, 'time'),
  });
};

export default useDeadlineText;
