import { useTranslation } from 'react-i18next';
import { useShareLabel } from '../../../api/orders';
import ActionButton from '../../../components/view/ActionButton';
import Divider from '../../../components/view/Divider';
import IconButton from '../../../components/view/IconButton';
import LabeledValue from '../../../components/view/LabeledValue';
import Row from '../../../components/view/Row';
import { showSuccessToast } from '../../../components/view/ToastHost';
import { useDeviceAdapters } from '../../../device/DeviceAdaptersContext';
import { groupCharacters } from '../../../utils/text';

const TRACKING_GROUP_SIZE = 4;

const ShipmentDetails = ({ order }) => {
  const { t } = useTranslation();
  const { clipboard } = useDeviceAdapters();
  const shareLabel = useShareLabel();
  const { shipment } = order;

  const handleCopy = () => {
    clipboard.setText(shipment.tracking_no);
    showSuccessToast(t('orders.shipment.copied'));
  };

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
        <IconButton
          icon="content-copy"
          size={22}
          color="accentForeground"
          label={t('orders.shipment.copy')}
          onPress={handleCopy}
        />
      </Row>
      {order.status !== 'confirmed' && (
        <LabeledValue
          fill={false}
          label={shipment.carrier_name}
          value={t(`orders.shipmentStatus.${shipment.status}`)}
        />
      )}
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
