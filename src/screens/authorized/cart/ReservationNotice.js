import { useTranslation } from 'react-i18next';
import Notice from '../../../components/view/Notice';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import useSecondsUntil from '../../../hooks/useSecondsUntil';
import { formatCountdown } from '../../../utils/dates';

/** The countdown only informs: the server decides when a reservation ends. */
const ReservationNotice = ({ expiresAt }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const seconds = useSecondsUntil(expiresAt);
  return (
    <Notice
      tone="info"
      icon="timer-sand"
      title={t('cart.reservation.title')}
      message={t('cart.reservation.deadline', {
        time: formatDate(expiresAt, 'time'),
      })}
      action={
        <Typography variant="price" color="statusInfo" role="timer">
          {formatCountdown(seconds)}
        </Typography>
      }
    />
  );
};

export default ReservationNotice;
