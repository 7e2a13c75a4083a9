import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import IconTile from '../../../../components/icons/IconTile';
import BottomSheet from '../../../../components/modals/BottomSheet';
import ActionButton from '../../../../components/view/ActionButton';
import ListRow from '../../../../components/view/ListRow';
import Typography from '../../../../components/view/Typography';
import { spacing } from '../../../../styles/theme';

const renderRefusal = ({ item }) => (
  <ListRow
    title={item.product_name}
    subtitle={item.message}
    leading={<IconTile name="alert" />}
  />
);

/** Lists the offers that a bulk action skipped, each with its reason. */
const RefusalSheet = ({ result, onClose }) => {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('listings.refusals.title', { total: result.refusals.length })}
      isScrollable={false}
      onClose={onClose}
      footer={
        <ActionButton label={t('listings.refusals.close')} onPress={onClose} />
      }
    >
      <FlatList
        data={result.refusals}
        keyExtractor={refusal => refusal.offer_id}
        renderItem={renderRefusal}
        ListHeaderComponent={
          result.applied_count > 0 ? (
            <Typography color="foregroundMuted">
              {t('listings.refusals.applied', { total: result.applied_count })}
            </Typography>
          ) : null
        }
        contentContainerStyle={styles.content}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});

export default RefusalSheet;
