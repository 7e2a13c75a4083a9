import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import Row from '../../../components/view/Row';
import Touchable from '../../../components/view/Touchable';
import Typography from '../../../components/view/Typography';
import useIsOnline from '../../../hooks/useIsOnline';
import { spacing } from '../../../styles/theme';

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

/** The four ways to add products. */
const AddProductActions = ({ onOpenSheet }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card padding="md">
      <Row gap="xs" align="flex-start">
        <SourceButton
          icon="magnify"
          label={t('shoppingList.sources.search')}
          onPress={() => onOpenSheet('search')}
        />
        <SourceButton
          icon="barcode-scan"
          label={t('shoppingList.sources.scan')}
          onPress={() => onOpenSheet('scan')}
        />
        <SourceButton
          icon="content-paste"
          label={t('shoppingList.sources.paste')}
          onPress={() => navigation.navigate('PasteList')}
        />
        <SourceButton
          icon="history"
          label={t('shoppingList.sources.order')}
          onPress={() => onOpenSheet('order')}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  source: { flex: 1, alignItems: 'center', gap: spacing.sm },
});

export default AddProductActions;
