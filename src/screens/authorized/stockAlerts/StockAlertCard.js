import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import Divider from '../../../components/view/Divider';
import IconButton from '../../../components/view/IconButton';
import LinkButton from '../../../components/view/LinkButton';
import ProductRow from '../../../components/view/ProductRow';
import Row from '../../../components/view/Row';
import StatusChip from '../../../components/view/StatusChip';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { formatGtin } from '../../../utils/gtin';

const StockAlertCard = ({ alert, onEdit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatKurus } = useFormatters();
  const {
    product,
    matching_offer_count: count,
    max_unit_price_kurus: maxKurus,
    lowest_unit_price_kurus: lowestKurus,
  } = alert;
  const hasOffers = lowestKurus !== null;

  const openOffers = () =>
    navigation.push('Search', {
      query: formatGtin(product.gtin),
      sort: 'price',
    });

  return (
    <Card padding="md" gap="sm">
      <ProductRow
        product={product}
        subtitle={
          maxKurus
            ? t('stockAlerts.card.maxPrice', { price: formatKurus(maxKurus) })
            : t('stockAlerts.card.anyPrice')
        }
        trailing={
          <IconButton
            icon="pencil-outline"
            size={22}
            color="foregroundMuted"
            label={t('stockAlerts.card.edit', { name: product.name })}
            onPress={() => onEdit(product)}
          />
        }
      />
      <Divider />
      <Row>
        <Column fill>
          <Row wrap>
            {count > 0 ? (
              <StatusChip
                tone="success"
                label={t('stockAlerts.card.matches', { count })}
              />
            ) : (
              <StatusChip
                tone="warning"
                label={t('stockAlerts.card.waiting')}
              />
            )}
            <Typography variant="caption" color="foregroundMuted">
              {hasOffers
                ? t('stockAlerts.card.lowestPrice', {
                    price: formatKurus(lowestKurus),
                  })
                : t('stockAlerts.card.noOffers')}
            </Typography>
          </Row>
        </Column>
        {hasOffers && (
          <LinkButton
            label={t('stockAlerts.card.showOffers')}
            onPress={openOffers}
          />
        )}
      </Row>
    </Card>
  );
};

export default StockAlertCard;
