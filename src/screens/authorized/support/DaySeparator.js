import { useTranslation } from 'react-i18next';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { countDaysUntil } from '../../../utils/dates';

const DaySeparator = ({ time }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const labelsByAge = [
    t('support.thread.today'),
    t('support.thread.yesterday'),
  ];

  return (
    <Typography variant="captionStrong" color="foregroundMuted" align="center">
      {labelsByAge[-countDaysUntil(time)] ?? formatDate(time, 'dayAndYear')}
    </Typography>
  );
};

export default DaySeparator;
