import { useTranslation } from 'react-i18next';
import PackageIllustration from '../../../../components/icons/PackageIllustration';
import Column from '../../../../components/view/Column';
import Row from '../../../../components/view/Row';
import StatusChip from '../../../../components/view/StatusChip';
import Typography from '../../../../components/view/Typography';
import useFormatters from '../../../../hooks/useFormatters';

/** An order line with the batch and expiry that the seller promised. */
const DisputedLine = ({ line, claimedQty }) => {
  const { t } = useTranslation();
  const { formatDate, formatInteger, formatKurus } = useFormatters();
  const { category, form } = line.product;

  return (
    <Row gap="md" align="flex-start">
      <PackageIllustration category={category} form={form} size={52} />
      <Column fill gap="xs" align="flex-start">
        <Typography variant="bodyStrong">{line.product_name}</Typography>
        <Typography variant="caption" color="foregroundMuted">
          {t('orders.line.details', {
            qty: formatInteger(line.qty),
            price: formatKurus(line.unit_price_kurus),
            batch: line.batch,
            expiry: formatDate(line.expiry_date, 'numeric'),
          })}
        </Typography>
        {claimedQty > 0 && (
          <StatusChip
            tone="error"
            label={t('staff.disputes.claimedUnits', {
              qty: formatInteger(claimedQty),
            })}
          />
        )}
      </Column>
    </Row>
  );
};

export default DisputedLine;
