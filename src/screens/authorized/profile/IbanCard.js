import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelIbanChange } from '../../../api/member';
import ConfirmationSheet from '../../../components/modals/ConfirmationSheet';
import Card from '../../../components/view/Card';
import LabeledValue from '../../../components/view/LabeledValue';
import LinkButton from '../../../components/view/LinkButton';
import Notice from '../../../components/view/Notice';
import SectionHeading from '../../../components/view/SectionHeading';
import { formatIban } from '../../../utils/identifiers';

/** The payout IBAN, with the state of the latest request to change it. */
const IbanCard = ({ pharmacy }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancelChange = useCancelIbanChange();
  const [isConfirming, setIsConfirming] = useState(false);
  const change = pharmacy.iban_change;
  const isPending = change?.status === 'pending';
  const closeSheet = () => setIsConfirming(false);

  const action = isPending ? (
    <LinkButton
      requiresNetwork
      label={t('profile.iban.withdraw.action')}
      onPress={() => setIsConfirming(true)}
    />
  ) : (
    <LinkButton
      label={t('profile.iban.change')}
      onPress={() => navigation.navigate('IbanChange')}
    />
  );

  return (
    <Card gap="sm">
      <SectionHeading title={t('application.sections.bank')} action={action} />
      <LabeledValue
        fill={false}
        label={t('profile.iban.current')}
        value={formatIban(pharmacy.iban)}
      />
      {change && (
        <LabeledValue
          fill={false}
          label={t('profile.iban.requested')}
          value={formatIban(change.iban)}
        />
      )}
      {isPending && (
        <Notice
          tone="warning"
          icon="clock"
          title={t('profile.iban.pending')}
          message={t('profile.iban.payoutsWait')}
        />
      )}
      {change?.status === 'rejected' && (
        <Notice
          tone="error"
          icon="alert-circle"
          title={t('profile.iban.rejected')}
          message={change.reject_reason}
        />
      )}
      {isConfirming && (
        <ConfirmationSheet
          title={t('profile.iban.withdraw.title')}
          message={t('profile.iban.withdraw.message')}
          confirmLabel={t('profile.iban.withdraw.confirm')}
          mutation={cancelChange}
          onConfirm={() =>
            cancelChange.mutate(undefined, { onSuccess: closeSheet })
          }
          onClose={closeSheet}
        />
      )}
    </Card>
  );
};

export default IbanCard;
