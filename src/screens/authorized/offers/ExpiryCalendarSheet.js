import { useTranslation } from 'react-i18next';
import CalendarSheet from '../../../components/form/CalendarSheet';
import { getIstanbulNow, toIsoDate } from '../../../utils/dates';

/** Picks the date of the expiry filter. */
const ExpiryCalendarSheet = sheetProps => {
  const { t } = useTranslation();
  return (
    <CalendarSheet
      title={t('search.filters.calendarTitle')}
      minDate={toIsoDate(getIstanbulNow())}
      {...sheetProps}
    />
  );
};

export default ExpiryCalendarSheet;
