import { useTranslation } from 'react-i18next';
import PackageIllustration from '../../../components/icons/PackageIllustration';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import Divider from '../../../components/view/Divider';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { formatGtin } from '../../../utils/gtin';
import { isNearExpiry } from './ExpiryChip';
import FactRow from './FactRow';

const LONG_NAME_LENGTH = 60;

const OfferProductCard = ({ offer }) => {
  const { t } = useTranslation();
  const { formatDate, formatInteger } = useFormatters();
  const { name, gtin, category, form } = offer.product;
  const facts = [
    {
      label: t('offers.detail.expiry'),
      value: formatDate(offer.expiry_date, 'numeric'),
      color: isNearExpiry(offer.expiry_date) ? 'statusWarning' : undefined,
    },
    { label: t('offers.detail.batch'), value: offer.batch },
    {
      label: t('offers.detail.stock'),
      value: t('offers.units', {
        count: offer.qty_available,
        qty: formatInteger(offer.qty_available),
      }),
    },
  ];

  return (
    <Card>
      <Row gap="md">
        <PackageIllustration category={category} form={form} size={96} />
        <Column gap="xs" fill>
          <Typography variant="caption" color="foregroundMuted">
            {t(`common.categories.${category}`)}
          </Typography>
          <Typography
            variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
            role="heading"
          >
            {name}
          </Typography>
          <Typography variant="caption" color="foregroundMuted" selectable>
            {formatGtin(gtin)}
          </Typography>
        </Column>
      </Row>
      <Divider />
      <FactRow facts={facts} />
    </Card>
  );
};

export default OfferProductCard;
