import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAddListLines } from '../../../api/shoppingList';
import IconTile from '../../../components/icons/IconTile';
import ProductPickerSheet from '../../../components/modals/ProductPickerSheet';
import Card from '../../../components/view/Card';
import Row from '../../../components/view/Row';
import { showSuccessToast } from '../../../components/view/ToastHost';
import Touchable from '../../../components/view/Touchable';
import Typography from '../../../components/view/Typography';
import useIsOnline from '../../../hooks/useIsOnline';
import { spacing } from '../../../styles/theme';
import ListScanner from './ListScanner';
import PastOrderSheet from './PastOrderSheet';

const SourceButton = ({ icon, label, onPress }) => {
  const isOnline = useIsOnline();
  return (
    <Touchable disabled={!isOnline} onPress={onPress} style={styles.source}>
      <IconTile name={icon} size={44} tone={isOnline ? 'warning' : 'neutral'} />
      <Typography
        variant="captionStrong"
        align="center"
        color={isOnline ? 'foreground' : 'foregroundMuted'}
      >
        {label}
      </Typography>
    </Touchable>
  );
};

/** The four ways to add products. `lines` are the list's current lines. */
const AddProductActions = ({ lines }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addLines = useAddListLines();
  const [openSource, setOpenSource] = useState(null);
  const closeSource = () => setOpenSource(null);

  const handleSelect = product =>
    addLines.mutate([{ product_id: product.id, qty: 1 }], {
      onSuccess: () => showSuccessToast(t('shoppingList.added', { count: 1 })),
    });

  return (
    <Card padding="md">
      <Row gap="xs" align="flex-start">
        <SourceButton
          icon="magnify"
          label={t('shoppingList.sources.search')}
          onPress={() => setOpenSource('search')}
        />
        <SourceButton
          icon="barcode-scan"
          label={t('shoppingList.sources.scan')}
          onPress={() => setOpenSource('scan')}
        />
        <SourceButton
          icon="content-paste"
          label={t('shoppingList.sources.paste')}
          onPress={() => navigation.navigate('PasteList')}
        />
        <SourceButton
          icon="history"
          label={t('shoppingList.sources.order')}
          onPress={() => setOpenSource('order')}
        />
      </Row>
      {openSource === 'search' && (
        <ProductPickerSheet onSelect={handleSelect} onClose={closeSource} />
      )}
      {openSource === 'scan' && (
        <ListScanner lines={lines} onClose={closeSource} />
      )}
      {openSource === 'order' && <PastOrderSheet onClose={closeSource} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  source: { flex: 1, alignItems: 'center', gap: spacing.sm },
});

export default AddProductActions;
