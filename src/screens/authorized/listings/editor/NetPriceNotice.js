import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Notice from '../../../../components/view/Notice';
import useFormatters from '../../../../hooks/useFormatters';
import { getIstanbulNow, toIsoDate } from '../../../../utils/dates';
import { calculatePriceRange } from '../../../../utils/expiryPricing';
import { applyBasisPoints, divideHalfUp } from '../../../../utils/pricing';
import useFormatPriceRange from '../useFormatPriceRange';
import { parsePreviewTerms } from './listingValues';

const DEFAULT_VAT_PERCENT = 20;

/** Tax is withheld from the price without VAT. */
const calculateNetKurus = (priceKurus, vatPercent, configuration) =>
  priceKurus -
  applyBasisPoints(priceKurus, configuration.commission_basis_points) -
  divideHalfUp(
    priceKurus * configuration.withholding_basis_points,
    100 * (100 + vatPercent),
  );

const NetPriceNotice = ({ control, configuration }) => {
  const { t } = useTranslation();
  const { formatBasisPoints } = useFormatters();
  const formatPriceRange = useFormatPriceRange();
  const values = useWatch({ control });
  const terms = parsePreviewTerms(values);
  if (!terms) {
    return null;
  }

  const vatPercent = values.product?.vat_percent ?? DEFAULT_VAT_PERCENT;
  const netRange = calculatePriceRange(terms, toIsoDate(getIstanbulNow())).map(
    priceKurus => calculateNetKurus(priceKurus, vatPercent, configuration),
  );
  const rates = {
    commission: formatBasisPoints(configuration.commission_basis_points),
    withholding: formatBasisPoints(configuration.withholding_basis_points),
  };

  return (
    <Notice
      tone="success"
      icon="wallet-outline"
      title={t('listings.net.title', { prices: formatPriceRange(netRange) })}
      message={
        configuration.withholding_basis_points > 0
          ? t('listings.net.afterCommissionAndTax', rates)
          : t('listings.net.afterCommission', rates)
      }
    />
  );
};

export default NetPriceNotice;
