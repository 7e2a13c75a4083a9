import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PackageIllustration from '../../../../components/icons/PackageIllustration';
import AmountRow from '../../../../components/view/AmountRow';
import Card from '../../../../components/view/Card';
import Divider from '../../../../components/view/Divider';
import LinkButton from '../../../../components/view/LinkButton';
import ListRow from '../../../../components/view/ListRow';
import Monogram from '../../../../components/view/Monogram';
import ProductRow from '../../../../components/view/ProductRow';
import Row from '../../../../components/view/Row';
import Typography from '../../../../components/view/Typography';
import useFormatters from '../../../../hooks/useFormatters';

const MAX_THUMBNAIL_COUNT = 4;

const PlanLineRow = ({ line }) => {
  const { t } = useTranslation();
  const { formatDate, formatInteger, formatKurus } = useFormatters();
  const details = t('shoppingList.plan.lineDetails', {
    qty: formatInteger(line.qty),
    price: formatKurus(line.unit_price_kurus),
    expiry: formatDate(line.expiry_date, 'numericMonth'),
  });

  return (
    <ProductRow
      product={line.product}
      subtitle={
        line.is_kept ? `${details} · ${t('shoppingList.plan.inCart')}` : details
      }
      trailing={
        <Typography variant="bodyStrong">
          {formatKurus(line.total_kurus)}
        </Typography>
      }
    />
  );
};

const PlanSellerCard = ({ group }) => {
  const { t } = useTranslation();
  const { formatKurus } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { seller, lines } = group;
  const details = [
    seller.city,
    t('shoppingList.productCount', { count: lines.length }),
    t('shoppingList.plan.shippingIncluded'),
  ];

  return (
    <Card gap="sm" padding="md">
      <ListRow
        title={seller.name}
        subtitle={details.join(' · ')}
        leading={<Monogram name={seller.name} />}
        trailing={
          <Typography variant="price">
            {formatKurus(group.total_kurus)}
          </Typography>
        }
      />
      {isExpanded && (
        <>
          <Divider />
          {lines.map(line => (
            <PlanLineRow key={line.offer_id} line={line} />
          ))}
          <Divider />
          <AmountRow
            label={t('cart.shipping')}
            amountKurus={group.shipping_kurus}
          />
        </>
      )}
      <Row>
        <Row style={styles.thumbnails}>
          {!isExpanded &&
            lines
              .slice(0, MAX_THUMBNAIL_COUNT)
              .map(({ offer_id: offerId, product }) => (
                <PackageIllustration
                  key={offerId}
                  category={product.category}
                  form={product.form}
                  size={40}
                />
              ))}
        </Row>
        <LinkButton
          label={
            isExpanded
              ? t('shoppingList.plan.hideLines')
              : t('shoppingList.plan.showLines')
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ thumbnails: { flex: 1 } });

export default PlanSellerCard;
