import { useTranslation } from 'react-i18next';
import Icon from '../../../components/icons/Icon';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import Divider from '../../../components/view/Divider';
import Monogram from '../../../components/view/Monogram';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import FactRow from './FactRow';

const SellerProfileCard = ({ profile: { pharmacy, offer_count } }) => {
  const { t } = useTranslation();
  const { formatDate, formatDecimal, formatInteger } = useFormatters();
  const facts = [
    {
      label: t('offers.seller.rating'),
      value:
        pharmacy.rating_average === null
          ? t('offers.seller.unrated')
          : t('offers.seller.ratingValue', {
              average: formatDecimal(pharmacy.rating_average.toFixed(1)),
              ratingCount: formatInteger(pharmacy.rating_count),
            }),
    },
    { label: t('offers.seller.offerCount'), value: formatInteger(offer_count) },
    {
      label: t('offers.seller.memberSince'),
      value: formatDate(pharmacy.verified_at, 'monthAndYear'),
    },
  ];

  return (
    <Card>
      <Row gap="md">
        <Monogram name={pharmacy.name} size={64} />
        <Column gap="xs" fill>
          <Typography variant="title" role="heading">
            {pharmacy.name}
          </Typography>
          <Typography color="foregroundMuted">
            {pharmacy.district}, {pharmacy.city}
          </Typography>
          <Row gap="xs">
            <Icon name="check-decagram" size={16} color="statusInfo" />
            <Typography variant="captionStrong" color="statusInfo">
              {t('offers.seller.verified')}
            </Typography>
          </Row>
        </Column>
      </Row>
      <Divider />
      <FactRow facts={facts} />
    </Card>
  );
};

export default SellerProfileCard;
