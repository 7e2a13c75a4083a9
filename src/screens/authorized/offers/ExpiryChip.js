import { useTranslation } from 'react-i18next';
import StatusChip from '../../../components/view/StatusChip';
import useFormatters from '../../../hooks/useFormatters';
import { countDaysUntil } from '../../../utils/dates';

const NEAR_EXPIRY_DAYS = 180;

export const isNearExpiry = expiryDate =>
  countDaysUntil(expiryDate) < NEAR_EXPIRY_DAYS;

const ExpiryChip = ({ expiryDate }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <StatusChip
      tone={isNearExpiry(expiryDate) ? 'warning' : 'neutral'}
      label={t('offers.expiry', {
        date: formatDate(expiryDate, 'numericMonth'),
      })}
    />
  );
};

export default ExpiryChip;
