import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../../components/view/Card';
import Column from '../../../../components/view/Column';
import Row from '../../../../components/view/Row';
import SectionHeading from '../../../../components/view/SectionHeading';
import Typography from '../../../../components/view/Typography';
import useFormatters from '../../../../hooks/useFormatters';
import { tones } from '../../../../styles/theme';
import { getIstanbulNow, toIsoDate } from '../../../../utils/dates';
import {
  calculatePriceRange,
  getStepDate,
} from '../../../../utils/expiryPricing';
import useFormatPriceRange from '../useFormatPriceRange';
import ExpiryPricingFields from './ExpiryPricingFields';
import { parsePreviewTerms } from './listingValues';
import PriceField from './PriceField';

const SCHEDULE_STYLE = { backgroundColor: tones.info.backgroundColor };

const PriceSchedule = ({ terms }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatPriceRange = useFormatPriceRange();
  const today = toIsoDate(getIstanbulNow());
  const comingDates = terms.expiry_pricing.steps
    .map(step => getStepDate(terms.expiry_date, step))
    .filter(date => date > today);

  return (
    <Card gap="sm" padding="md" style={SCHEDULE_STYLE}>
      <Typography variant="captionStrong" color="statusInfo">
        {t('listings.expiryPricing.schedule')}
      </Typography>
      {[...new Set([today, ...comingDates])].map(date => (
        <Row key={date} justify="space-between" wrap>
          <Typography>
            {date === today
              ? t('listings.expiryPricing.today')
              : formatDate(date, 'dayAndYear')}
          </Typography>
          <Typography variant="bodyStrong">
            {formatPriceRange(calculatePriceRange(terms, date))}
          </Typography>
        </Row>
      ))}
    </Card>
  );
};

const ExpiryPricingSection = ({ control }) => {
  const { t } = useTranslation();
  const terms = parsePreviewTerms(useWatch({ control }));

  return (
    <Column gap="sm">
      <SectionHeading hasMarker title={t('listings.expiryPricing.title')} />
      <ExpiryPricingFields control={control}>
        <PriceField
          control={control}
          name="expiry_pricing.min_unit_price_kurus"
          label={t('listings.expiryPricing.minimum')}
          hint={t('listings.expiryPricing.minimumHint')}
        />
        {terms?.expiry_pricing && <PriceSchedule terms={terms} />}
      </ExpiryPricingFields>
    </Column>
  );
};

export default ExpiryPricingSection;
