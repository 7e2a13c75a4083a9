import { useTranslation } from 'react-i18next';
import Icon from '../icons/Icon';
import Row from './Row';

export const SCORES = [1, 2, 3, 4, 5];

export const getStarStyle = isFilled =>
  isFilled
    ? { icon: 'star', color: 'accent' }
    : { icon: 'star-outline', color: 'foregroundMuted' };

const RatingStars = ({ score, size }) => {
  const { t } = useTranslation();
  return (
    <Row
      gap="none"
      accessible
      role="img"
      aria-label={t('offers.seller.score', { score })}
    >
      {SCORES.map(option => {
        const { icon, color } = getStarStyle(option <= score);
        return <Icon key={option} name={icon} size={size} color={color} />;
      })}
    </Row>
  );
};

export default RatingStars;
