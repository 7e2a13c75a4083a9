import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRateOrder } from '../../../api/orders';
import TextField from '../../../components/form/TextField';
import DiscardGuard from '../../../components/modals/DiscardGuard';
import ActionButton from '../../../components/view/ActionButton';
import Card from '../../../components/view/Card';
import IconButton from '../../../components/view/IconButton';
import OfflineReason from '../../../components/view/OfflineReason';
import RatingStars, {
  getStarStyle,
  SCORES,
} from '../../../components/view/RatingStars';
import Row from '../../../components/view/Row';
import SectionHeading from '../../../components/view/SectionHeading';
import Typography from '../../../components/view/Typography';

const MAX_COMMENT_LENGTH = 500;

const RatingForm = ({ order }) => {
  const { t } = useTranslation();
  const rateOrder = useRateOrder(order.id);
  const [score, setScore] = useState(0);
  const [comment, setComment] = useState('');

  return (
    <Card gap="sm">
      <Typography variant="heading" role="heading" align="center">
        {t('orders.rating.prompt', { name: order.counterparty.name })}
      </Typography>
      <Row gap="xs" justify="center" role="radiogroup">
        {SCORES.map(option => (
          <IconButton
            key={option}
            {...getStarStyle(option <= score)}
            size={34}
            role="radio"
            aria-checked={option === score}
            label={t('orders.rating.stars', { count: option })}
            onPress={() => setScore(option)}
          />
        ))}
      </Row>
      {score > 0 && (
        <>
          <TextField
            multiline
            label={t('orders.rating.comment')}
            maxLength={MAX_COMMENT_LENGTH}
            value={comment}
            onChangeText={setComment}
          />
          <ActionButton
            isCompact
            requiresNetwork
            label={t('orders.rating.submit')}
            isLoading={rateOrder.isPending}
            onPress={() => rateOrder.mutate({ score, comment })}
          />
          <OfflineReason />
          <DiscardGuard hasUnsavedInput={comment.trim() !== ''} />
        </>
      )}
    </Card>
  );
};

/** The order's rating, or the form while the buyer may still give one. */
const RatingCard = ({ order }) => {
  const { t } = useTranslation();
  const { rating } = order;
  if (!rating) {
    return (
      order.allowed_actions.includes('rate') && <RatingForm order={order} />
    );
  }
  return (
    <Card gap="sm">
      <SectionHeading
        title={t(`orders.rating.title.${order.side}`)}
        action={<RatingStars score={rating.score} />}
      />
      {Boolean(rating.comment) && <Typography>{rating.comment}</Typography>}
    </Card>
  );
};

export default RatingCard;
