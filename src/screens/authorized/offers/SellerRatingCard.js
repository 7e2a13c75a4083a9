import { useTranslation } from 'react-i18next';
import Card from '../../../components/view/Card';
import RatingStars from '../../../components/view/RatingStars';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';

const SellerRatingCard = ({ rating }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Card gap="sm">
      <Row justify="space-between" wrap>
        <RatingStars score={rating.score} size={18} />
        <Typography variant="caption" color="foregroundMuted">
          {formatDate(rating.ordered_at, 'monthAndYear')}
        </Typography>
      </Row>
      {Boolean(rating.comment) && <Typography>{rating.comment}</Typography>}
      <Typography variant="caption" color="foregroundMuted">
        {t('offers.seller.buyer', { city: rating.buyer_city })}
      </Typography>
    </Card>
  );
};

export default SellerRatingCard;
