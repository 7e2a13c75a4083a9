import { useTranslation } from 'react-i18next';
import PackageIllustration from '../../../components/icons/PackageIllustration';
import Column from '../../../components/view/Column';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';

const OrderLineRow = ({ line, showsVat }) => {
  const { t } = useTranslation();
  const { formatDate, formatInteger, formatKurus, formatPercent } =
    useFormatters();
  return (
    <Row gap="md">
      <PackageIllustration
        category={line.product.category}
        form={line.product.form}
        size={52}
      />
      <Column fill>
        <Typography variant="bodyStrong">{line.product_name}</Typography>
        <Typography variant="caption" color="foregroundMuted">
          {t('orders.line.details', {
            qty: formatInteger(line.qty),
            price: formatKurus(line.unit_price_kurus),
            batch: line.batch,
            expiry: formatDate(line.expiry_date, 'numericMonth'),
          })}
        </Typography>
        {showsVat && (
          <Typography variant="caption" color="foregroundMuted">
            {t('orders.line.vat', { rate: formatPercent(line.vat_percent) })}
          </Typography>
        )}
        {line.refunded_qty > 0 && (
          <Typography variant="captionStrong" color="statusWarning">
            {t('orders.line.refunded', {
              unitCount: formatInteger(line.refunded_qty),
            })}
          </Typography>
        )}
      </Column>
    </Row>
  );
};

export default OrderLineRow;
