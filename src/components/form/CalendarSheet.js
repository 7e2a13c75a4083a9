import { addMonths } from 'date-fns/addMonths';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';
import useFormatters from '../../hooks/useFormatters';
import { MIN_TOUCH_SIZE, palette, radius } from '../../styles/theme';
import {
  DATE_LOCALES,
  getIstanbulNow,
  toIsoDate,
  toIstanbulDate,
} from '../../utils/dates';
import BottomSheet from '../modals/BottomSheet';
import Column from '../view/Column';
import IconButton from '../view/IconButton';
import Row from '../view/Row';
import Touchable from '../view/Touchable';
import Typography from '../view/Typography';

const MONDAY = 1;
const WEEKDAY_INDEXES = [1, 2, 3, 4, 5, 6, 0];
const CALENDAR_THEME = { weekVerticalMargin: 0 };

// The calendar announces a new month to screen readers with these names.
Object.entries(DATE_LOCALES).forEach(([language, { localize }]) => {
  LocaleConfig.locales[language] = {
    ...LocaleConfig.locales[''],
    monthNames: Array.from({ length: 12 }, (_, index) => localize.month(index)),
  };
});

const EmptyHeader = () => null;

const CalendarDay = ({ date, state, marking, onPress }) => {
  const { formatDate } = useFormatters();
  const isDisabled = state === 'disabled';
  return (
    <Touchable
      aria-label={formatDate(date.dateString, 'dayAndYear')}
      aria-selected={marking?.selected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={[
        styles.day,
        marking?.selected && styles.selectedDay,
        isDisabled && styles.disabledDay,
      ]}
    >
      <Typography variant={marking?.selected ? 'heading' : 'input'}>
        {date.day}
      </Typography>
    </Touchable>
  );
};

/** Picks a day, and closes. `value`, `minDate` and the result are ISO dates. */
const CalendarSheet = ({ title, value, minDate, onSelect, onClose }) => {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();
  const [visibleDate, setVisibleDate] = useState(
    value || minDate || toIsoDate(getIstanbulNow()),
  );
  const { localize } = DATE_LOCALES[i18n.language];

  useEffect(() => {
    LocaleConfig.defaultLocale = i18n.language;
  }, [i18n.language]);

  const renderStepButton = (monthCount, icon, label) => (
    <IconButton
      icon={icon}
      label={label}
      color="accentForeground"
      onPress={() =>
        setVisibleDate(
          toIsoDate(addMonths(toIstanbulDate(visibleDate), monthCount)),
        )
      }
    />
  );

  const handleDayPress = ({ dateString }) => {
    onClose();
    onSelect(dateString);
  };

  return (
    <BottomSheet title={title} onClose={onClose}>
      <Row gap="none">
        {renderStepButton(
          -12,
          'chevron-double-left',
          t('search.calendar.previousYear'),
        )}
        {renderStepButton(
          -1,
          'chevron-left',
          t('search.calendar.previousMonth'),
        )}
        <Column fill>
          <Typography variant="heading" align="center">
            {formatDate(visibleDate, 'monthAndYear')}
          </Typography>
        </Column>
        {renderStepButton(1, 'chevron-right', t('search.calendar.nextMonth'))}
        {renderStepButton(
          12,
          'chevron-double-right',
          t('search.calendar.nextYear'),
        )}
      </Row>
      <Row gap="none" aria-hidden>
        {WEEKDAY_INDEXES.map(weekdayIndex => (
          <Column key={weekdayIndex} fill>
            <Typography
              variant="caption"
              color="foregroundMuted"
              align="center"
            >
              {localize.day(weekdayIndex, { width: 'abbreviated' })}
            </Typography>
          </Column>
        ))}
      </Row>
      <Calendar
        initialDate={visibleDate}
        minDate={minDate}
        markedDates={value ? { [value]: { selected: true } } : undefined}
        onDayPress={handleDayPress}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  // The height of six weeks keeps the buttons still while the month changes.
  calendar: { minHeight: 6 * MIN_TOUCH_SIZE, paddingLeft: 0, paddingRight: 0 },
  day: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  selectedDay: { backgroundColor: palette.accent },
  disabledDay: { opacity: 0.3 },
});

export default CalendarSheet;
