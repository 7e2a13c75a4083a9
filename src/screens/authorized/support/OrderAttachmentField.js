import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useOrderQuery } from '../../../api/orders';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import IconButton from '../../../components/view/IconButton';
import ListRow from '../../../components/view/ListRow';
import { palette } from '../../../styles/theme';
import OrderPickerSheet from './OrderPickerSheet';
import OrderRow from './OrderRow';

const AttachedOrder = ({ orderId, onRemove }) => {
  const { t } = useTranslation();
  const order = useOrderQuery(orderId).data;
  const removeButton = (
    <IconButton
      icon="close"
      size={20}
      color="foregroundMuted"
      label={t('support.order.remove')}
      onPress={onRemove}
    />
  );

  return order ? (
    <OrderRow
      order={order}
      description={order.counterparty.name}
      trailing={removeButton}
    />
  ) : (
    <ListRow
      leading={<IconTile name="package-variant-closed" tone="info" size={40} />}
      title={t('support.order.attached')}
      trailing={removeButton}
    />
  );
};

/** `orderId` is null when no order is attached. */
const OrderAttachmentField = ({ orderId, onChange }) => {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleOpenPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  return (
    <Card padding="md" style={styles.field}>
      {orderId ? (
        <AttachedOrder orderId={orderId} onRemove={() => onChange(null)} />
      ) : (
        <ListRow
          leading={<IconTile name="paperclip" size={40} />}
          title={t('support.order.attach')}
          subtitle={t('support.order.attachHint')}
          onPress={handleOpenPicker}
        />
      )}
      {isPickerOpen && (
        <OrderPickerSheet
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  field: { borderWidth: 1, borderColor: palette.outline },
});

export default OrderAttachmentField;
