import { useTranslation } from 'react-i18next';
import { useAcceptCartChanges } from '../../../api/cart';
import ActionButton from '../../../components/view/ActionButton';
import Notice from '../../../components/view/Notice';
import useFormatters from '../../../hooks/useFormatters';
import { describeLineChange } from './lineChanges';

/** Says what changed in a line, with the button that accepts it or removes the line. */
const LineChangeNotice = ({ line }) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const acceptChanges = useAcceptCartChanges();
  const isUnavailable = Boolean(line.unavailability_reason);

  return (
    <Notice
      tone={isUnavailable ? 'error' : 'warning'}
      icon="alert-circle"
      {...describeLineChange(line, t, formatters)}
      action={
        <ActionButton
          isCompact
          requiresNetwork
          variant={isUnavailable ? 'secondary' : 'primary'}
          label={isUnavailable ? t('cart.remove') : t('cart.changes.accept')}
          isLoading={acceptChanges.isPending}
          onPress={() => acceptChanges.mutate([line])}
        />
      }
    />
  );
};

export default LineChangeNotice;
