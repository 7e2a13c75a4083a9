import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import Column from '../../../components/view/Column';
import Divider from '../../../components/view/Divider';
import QueryFallback from '../../../components/view/QueryFallback';
import RefetchErrorNotice from '../../../components/view/RefetchErrorNotice';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useRefreshControl from '../../../hooks/useRefreshControl';
import { palette, radius, spacing } from '../../../styles/theme';
import ShippingRow from './ShippingRow';

const SellerHeader = ({ seller }) => (
  <Row style={styles.sellerHeader}>
    <Icon name="store" size={18} color="accentForeground" />
    <Column fill>
      <Typography variant="bodyStrong" role="heading" numberOfLines={2}>
        {seller.name}
      </Typography>
    </Column>
    <Typography variant="caption" color="foregroundMuted">
      {seller.city}
    </Typography>
  </Row>
);

const SellerFooter = ({ group }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.sellerFooter}>
      {group.goods_total_kurus > 0 && (
        <Column gap="md" style={styles.shipping}>
          {group.lines.length > 0 && <Divider />}
          <ShippingRow
            label={t('cart.shipping')}
            amountKurus={group.shipping_kurus}
          />
        </Column>
      )}
    </View>
  );
};

const renderSectionHeader = ({ section }) => (
  <SellerHeader seller={section.seller} />
);
const renderSectionFooter = ({ section }) => <SellerFooter group={section} />;

/** A card per seller, virtualized by line, with the states of `query`. */
const SellerGroupList = ({
  query,
  groups = [],
  renderLine,
  header,
  footer,
  emptyState,
}) => {
  const refreshControl = useRefreshControl(query.refetch);
  const sections = groups.map(group => ({
    ...group,
    key: group.seller.id,
    data: group.lines,
  }));

  return (
    <SectionList
      sections={sections}
      renderItem={({ item, index }) => (
        <Column gap="md" style={styles.line}>
          {index > 0 && <Divider />}
          {renderLine(item)}
        </Column>
      )}
      renderSectionHeader={renderSectionHeader}
      renderSectionFooter={renderSectionFooter}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {/* The column's gap puts the margin below this view, unless nothing follows it. */}
          <View />
          {query.isRefetchError && (
            <RefetchErrorNotice error={query.error} onRetry={query.refetch} />
          )}
          {header}
        </Column>
      }
      ListFooterComponent={footer || null}
      ListEmptyComponent={
        query.data ? (
          emptyState
        ) : (
          <QueryFallback query={query} placeholderShape="productList" />
        )
      }
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  header: { paddingBottom: spacing.md },
  sellerHeader: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: palette.accentTint,
  },
  line: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: palette.surface,
  },
  sellerFooter: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: palette.surface,
  },
  shipping: { paddingTop: spacing.md },
});

export default SellerGroupList;
