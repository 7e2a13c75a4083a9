import { useTranslation } from 'react-i18next';
import Row from '../../../components/view/Row';
import StatusChip from '../../../components/view/StatusChip';
import useFormatters from '../../../hooks/useFormatters';

const PricingChips = ({ pricing }) => {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  return (
    <Row wrap>
      {pricing.tiers.map(tier => (
        <StatusChip
          key={tier.min_qty}
          tone="success"
          label={`${tier.min_qty}+ ${formatPercent(tier.discount_percent)}`}
        />
      ))}
      {pricing.expiry_pricing?.steps.map(step => (
        <StatusChip
          key={step.months_before_expiry}
          tone="info"
          label={t('stockImport.pricing.step', {
            months: step.months_before_expiry,
            discount: formatPercent(step.discount_percent),
          })}
        />
      ))}
    </Row>
  );
};

export default PricingChips;
