import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useCreateShipment, useShipmentQuotesQuery } from '../../../api/orders';
import ChoiceRow from '../../../components/form/ChoiceRow';
import QuantityStepper from '../../../components/form/QuantityStepper';
import BottomSheet from '../../../components/modals/BottomSheet';
import ActionButton from '../../../components/view/ActionButton';
import Column from '../../../components/view/Column';
import Divider from '../../../components/view/Divider';
import ListRow from '../../../components/view/ListRow';
import Notice from '../../../components/view/Notice';
import OfflineReason from '../../../components/view/OfflineReason';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { MIN_TOUCH_SIZE, palette } from '../../../styles/theme';

const MAX_PARCEL_COUNT = 20;

const CreateShipmentSheet = ({ order, onClose }) => {
  const { t } = useTranslation();
  const { formatKurus } = useFormatters();
  const [parcelCount, setParcelCount] = useState(1);
  const [carrierCode, setCarrierCode] = useState(null);
  const quotesQuery = useShipmentQuotesQuery(order.id, parcelCount);
  const createShipment = useCreateShipment(order.id);
  const quotes = quotesQuery.data ?? [];
  // The first quote is the cheapest.
  const selectedQuote =
    quotes.find(quote => quote.carrier_code === carrierCode) ?? quotes[0];
  const error = createShipment.error ?? quotesQuery.error;
  const canShip = order.allowed_actions.includes('ship');

  // After a timeout, the server's polling can find the label while the sheet still offers a retry.
  useEffect(() => {
    if (!canShip) {
      onClose();
    }
  }, [canShip, onClose]);

  const handleSubmit = () =>
    selectedQuote
      ? createShipment.mutate(
          {
            carrier_code: selectedQuote.carrier_code,
            parcel_count: parcelCount,
          },
          { onSuccess: onClose },
        )
      : quotesQuery.refetch();

  const footer = (
    <>
      <ActionButton
        requiresNetwork
        label={error ? t('common.retry') : t('orders.shipment.submit')}
        disabled={!selectedQuote && !error}
        isLoading={createShipment.isPending}
        onPress={handleSubmit}
      />
      <OfflineReason />
    </>
  );

  return (
    <BottomSheet
      title={t('orders.shipment.title')}
      error={error}
      footer={footer}
      onClose={onClose}
    >
      <ListRow
        title={t('orders.shipment.parcelCount')}
        subtitle={`${order.buyer_address.name} · ${order.buyer_address.city}`}
        trailing={
          <QuantityStepper
            label={t('orders.shipment.parcelCount')}
            value={parcelCount}
            max={MAX_PARCEL_COUNT}
            disabled={createShipment.isPending}
            onChange={setParcelCount}
          />
        }
      />
      <Divider />
      {quotesQuery.isLoading && (
        <ActivityIndicator
          color={palette.accent}
          aria-label={t('common.loading')}
          style={styles.loading}
        />
      )}
      {quotesQuery.isSuccess && quotes.length === 0 && (
        <Notice tone="warning" message={t('orders.shipment.noQuotes')} />
      )}
      {quotes.length > 0 && (
        <Column role="radiogroup">
          {quotes.map((quote, index) => (
            <ChoiceRow
              key={quote.carrier_code}
              label={quote.carrier_name}
              description={index === 0 && t('orders.shipment.cheapest')}
              isSelected={quote === selectedQuote}
              disabled={createShipment.isPending}
              trailing={
                <Typography variant="bodyStrong">
                  {formatKurus(quote.price_kurus)}
                </Typography>
              }
              onPress={() => setCarrierCode(quote.carrier_code)}
            />
          ))}
        </Column>
      )}
      <Typography variant="caption" color="foregroundMuted">
        {t('orders.shipment.hint')}
      </Typography>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  // The height of three quotes, so that the sheet does not jump when they arrive.
  loading: { height: 3 * MIN_TOUCH_SIZE },
});

export default CreateShipmentSheet;
