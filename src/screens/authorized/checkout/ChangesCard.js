import { useTranslation } from 'react-i18next';
import { useAcceptCartChanges } from '../../../api/cart';
import ActionButton from '../../../components/view/ActionButton';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import Notice from '../../../components/view/Notice';
import SectionHeading from '../../../components/view/SectionHeading';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { describeLineChange } from '../cart/lineChanges';

/** Every changed or unavailable line, with one button that accepts them all. */
const ChangesCard = ({ lines }) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const acceptChanges = useAcceptCartChanges();

  return (
    <Card>
      <SectionHeading title={t('checkout.changes.title')} />
      {lines.map(line => (
        <Column key={line.id} gap="xs">
          <Typography numberOfLines={2}>{line.offer.product.name}</Typography>
          <Notice
            tone={line.unavailability_reason ? 'error' : 'warning'}
            icon="alert-circle"
            {...describeLineChange(line, t, formatters)}
          />
        </Column>
      ))}
      {lines.some(line => line.unavailability_reason) && (
        <Typography variant="caption" color="foregroundMuted">
          {t('checkout.changes.removal')}
        </Typography>
      )}
      <ActionButton
        isCompact
        requiresNetwork
        label={t('checkout.changes.accept')}
        isLoading={acceptChanges.isPending}
        onPress={() => acceptChanges.mutate(lines)}
      />
    </Card>
  );
};

export default ChangesCard;
