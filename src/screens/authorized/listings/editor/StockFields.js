import { addDays } from 'date-fns/addDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import CalendarSheet from '../../../../components/form/CalendarSheet';
import FormTextField from '../../../../components/form/FormTextField';
import Column from '../../../../components/view/Column';
import IconButton from '../../../../components/view/IconButton';
import Row from '../../../../components/view/Row';
import SectionHeading from '../../../../components/view/SectionHeading';
import useFormatters from '../../../../hooks/useFormatters';
import { getIstanbulNow, toIsoDate } from '../../../../utils/dates';
import { parseExpiry } from '../../../../utils/expiryInput';
import FormattingField from './FormattingField';
import PriceField from './PriceField';

const MAX_BATCH_LENGTH = 40;

const StockFields = ({ form, minShelfLifeDays }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { control, getNextFieldProps } = form;

  const formatExpiry = text => {
    const date = parseExpiry(text);
    return date && formatDate(date, 'numeric');
  };

  const handleOpenCalendar = () => {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  };

  return (
    <Column gap="sm">
      <SectionHeading hasMarker title={t('listings.stock.title')} />
      <Row gap="md" align="flex-start">
        <View style={styles.narrowField}>
          <FormTextField
            control={control}
            name="batch"
            label={t('listings.stock.batch')}
            maxLength={MAX_BATCH_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            {...getNextFieldProps('expiry_date')}
          />
        </View>
        <View style={styles.wideField}>
          <FormattingField
            control={control}
            name="expiry_date"
            label={t('listings.stock.expiry')}
            placeholder={t('listings.stock.expiryPlaceholder')}
            formatText={formatExpiry}
            inputMode="decimal"
            trailing={
              <IconButton
                icon="calendar-blank-outline"
                size={22}
                color="foregroundMuted"
                label={t('listings.stock.openCalendar')}
                onPress={handleOpenCalendar}
              />
            }
            {...getNextFieldProps('qty_available')}
          />
        </View>
      </Row>
      <Row gap="md" align="flex-start">
        <View style={styles.narrowField}>
          <FormattingField
            control={control}
            name="qty_available"
            label={t('listings.stock.qty')}
            inputMode="numeric"
            {...getNextFieldProps('list_unit_price_kurus')}
          />
        </View>
        <View style={styles.wideField}>
          <PriceField
            control={control}
            name="list_unit_price_kurus"
            label={t('listings.stock.listPrice')}
            hint={t('listings.stock.includesVat')}
            {...getNextFieldProps('tiers.0.unit_price_kurus')}
          />
        </View>
      </Row>
      {isCalendarOpen && (
        <CalendarSheet
          title={t('listings.stock.expiry')}
          value={parseExpiry(form.getValues('expiry_date'))}
          minDate={toIsoDate(addDays(getIstanbulNow(), minShelfLifeDays))}
          onSelect={date =>
            form.setValue('expiry_date', formatDate(date, 'numeric'), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  narrowField: { flex: 2 },
  wideField: { flex: 3 },
});

export default StockFields;
