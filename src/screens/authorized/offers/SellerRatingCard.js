import { useTranslation } from 'react-i18next';
import Icon from '../../../components/icons/Icon';
import Card from '../../../components/view/Card';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';

const SCORES = [1, 2, 3, 4, 5];

const SellerRatingCard = ({ rating }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Card gap="sm">
      <Row justify="space-between" wrap>
        <Row
          gap="none"
          accessible
          role="img"
          aria-label={t('offers.seller.score', { score: rating.score })}
        >
          {SCORES.map(score => (
            <Icon
              key={score}
              name={score <= rating.score ? 'star' : 'star-outline'}
              size={18}
              color="accent"
            />
          ))}
        </Row>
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
