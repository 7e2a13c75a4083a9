import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/icons/Icon';
import PackageIllustration from '../../../components/icons/PackageIllustration';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import Divider from '../../../components/view/Divider';
import IconButton from '../../../components/view/IconButton';
import Row from '../../../components/view/Row';
import StatusChip from '../../../components/view/StatusChip';
import Touchable from '../../../components/view/Touchable';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { palette, spacing } from '../../../styles/theme';
import { getPriceRange } from '../../../utils/expiryPricing';
import useFormatPriceRange from './useFormatPriceRange';

const STATUS_TONES = {
  active: 'success',
  paused: 'warning',
  sold_out: 'info',
  draft: 'neutral',
};

const ListingFooter = ({ listing }) => {
  const { t } = useTranslation();
  const { formatDate, formatKurus } = useFormatters();
  const { status, pause_reason: pauseReason } = listing;
  const priceChange = status === 'active' && listing.next_price_change;

  return (
    <>
      <Row justify="space-between">
        <StatusChip
          tone={STATUS_TONES[status]}
          label={t(`listings.status.${status}`)}
        />
        <Column fill>
          <Typography variant="caption" color="foregroundMuted" align="right">
            {[
              listing.batch,
              t('listings.card.expiry', {
                date: formatDate(listing.expiry_date, 'numericMonth'),
              }),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Typography>
        </Column>
      </Row>
      {pauseReason && pauseReason !== 'seller' && (
        <Typography variant="caption" color="statusWarning">
          {t(`listings.pauseReasons.${pauseReason}`)}
        </Typography>
      )}
      {priceChange && (
        <Typography variant="caption" color="statusInfo">
          {t('listings.card.nextPrice', {
            date: formatDate(priceChange.date, 'dayAndYear'),
            price: formatKurus(priceChange.unit_price_kurus),
          })}
        </Typography>
      )}
    </>
  );
};

/** With `onOpenMenu` the card is a button beside a menu button; without, it is a checkbox. */
const ListingCard = ({ listing, isSelected, onPress, onOpenMenu }) => {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const formatPriceRange = useFormatPriceRange();
  const { product } = listing;

  return (
    <Card padding="none" style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        role={onOpenMenu ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        onPress={() => onPress(listing)}
        style={styles.content}
      >
        <Row gap="md">
          <PackageIllustration
            category={product.category}
            form={product.form}
            size={52}
          />
          <Column fill gap="xs" style={onOpenMenu && styles.besideMenu}>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {product.name}
            </Typography>
            <Typography variant="caption" color="foregroundMuted">
              {t('listings.card.summary', {
                qty: formatInteger(listing.qty_available),
                prices: formatPriceRange(
                  getPriceRange(
                    listing.list_unit_price_kurus,
                    listing.current_tiers,
                  ),
                ),
              })}
            </Typography>
          </Column>
          {!onOpenMenu && (
            <Icon
              name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={24}
              color={isSelected ? 'accentForeground' : 'foregroundMuted'}
            />
          )}
        </Row>
        <Divider />
        <ListingFooter listing={listing} />
      </Touchable>
      {onOpenMenu && (
        <IconButton
          icon="dots-vertical"
          color="foregroundMuted"
          label={t('listings.card.menu', { name: product.name })}
          onPress={() => onOpenMenu(listing)}
          style={styles.menuButton}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: palette.surface },
  selected: { borderColor: palette.accent },
  content: { gap: spacing.sm, padding: spacing.md },
  besideMenu: { marginRight: spacing.xl + spacing.xs },
  menuButton: { position: 'absolute', top: spacing.lg, right: 0 },
});

export default memo(ListingCard);
