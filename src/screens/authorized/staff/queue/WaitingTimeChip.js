import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import StatusChip from '../../../../components/view/StatusChip';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** How long an item has waited since the instant `since`; a warning from one day on. */
const WaitingTimeChip = ({ since }) => {
  const { t } = useTranslation();
  const minutes = Math.max(1, differenceInMinutes(Date.now(), since));

  if (minutes >= MINUTES_PER_DAY) {
    const days = Math.floor(minutes / MINUTES_PER_DAY);
    return (
      <StatusChip tone="warning" label={t('staff.queue.days', { days })} />
    );
  }
  const label =
    minutes >= MINUTES_PER_HOUR
      ? t('staff.queue.hours', {
          hours: Math.floor(minutes / MINUTES_PER_HOUR),
        })
      : t('staff.queue.minutes', { minutes });
  return <StatusChip label={label} />;
};

export default WaitingTimeChip;
