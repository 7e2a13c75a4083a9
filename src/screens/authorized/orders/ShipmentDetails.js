import { useTranslation } from 'react-i18next';
import { useShareLabel } from '../../../api/orders';
import ActionButton from '../../../components/view/ActionButton';
import Divider from '../../../components/view/Divider';
import LabeledValue from '../../../components/view/LabeledValue';
import Row from '../../../components/view/Row';
import { groupCharacters } from '../../../utils/text';
import CopyButton from './CopyButton';

const TRACKING_GROUP_SIZE = 4;

const ShipmentDetails = ({ order }) => {
  const { t } = useTranslation();
  const shareLabel = useShareLabel();
  const { shipment } = order;
  // Polling stops when the order is settled, so the carrier's status would be stale.
  const isSettled = ['confirmed', 'refunded'].includes(order.status);

  const handleShareLabel = () =>
    shareLabel.mutate({
      url: order.label_url,
      name: t('orders.shipment.labelFileName', { number: order.number }),
    });

  return (
    <>
      <Divider />
      <Row>
        <LabeledValue
          label={t('orders.shipment.trackingNumber', {
            count: shipment.parcel_count,
          })}
          value={groupCharacters(shipment.tracking_no, TRACKING_GROUP_SIZE)}
        />
        <CopyButton
          text={shipment.tracking_no}
          label={t('orders.shipment.copy')}
          copiedMessage={t('orders.shipment.copied')}
        />
      </Row>
      <LabeledValue
        fill={false}
        label={t('orders.shipment.carrier')}
        value={
          isSettled
            ? shipment.carrier_name
            : `${shipment.carrier_name} · ${t(`orders.shipmentStatus.${shipment.status}`)}`
        }
      />
      {order.label_url && (
        <ActionButton
          isCompact
          requiresNetwork
          variant="secondary"
          icon="printer-outline"
          label={t('orders.shipment.shareLabel')}
          isLoading={shareLabel.isPending}
          onPress={handleShareLabel}
        />
      )}
    </>
  );
};

export default ShipmentDetails;
