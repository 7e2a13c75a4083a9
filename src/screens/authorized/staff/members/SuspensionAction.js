import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberDecision } from '../../../../api/staff/members';
import ActionButton from '../../../../components/view/ActionButton';
import ReasonSheet from '../queue/ReasonSheet';
import MemberActivity from './MemberActivity';

const TEMPLATE_NAMES = {
  suspend: ['forbiddenProduct', 'repeatedDisputes', 'licenseRevoked'],
  reinstate: ['reviewCompleted', 'documentsRenewed'],
};

/** Suspends an approved member, or reinstates a suspended one. */
const SuspensionAction = ({ detail: { member, activity } }) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isSuspending = member.status === 'approved';
  const verdict = isSuspending ? 'suspend' : 'reinstate';
  const label = t(`staff.suspension.labels.${verdict}`);
  const decision = useMemberDecision(member.id, verdict, {
    successMessage: t(`staff.suspension.results.${verdict}`),
    isInSheet: true,
  });
  const handleClose = () => setIsConfirming(false);

  return (
    <>
      <ActionButton
        requiresNetwork
        variant={isSuspending ? 'secondary' : 'primary'}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ReasonSheet
          isDestructive={isSuspending}
          title={member.pharmacy.name}
          message={t(`staff.suspension.effects.${verdict}`)}
          hint={
            isSuspending
              ? t('staff.reason.shownToMember')
              : t('staff.reason.staffOnly')
          }
          confirmLabel={label}
          templateNames={TEMPLATE_NAMES[verdict]}
          readerLanguage={isSuspending ? member.language : undefined}
          mutation={decision}
          onConfirm={reason =>
            decision.mutate({ reason }, { onSuccess: handleClose })
          }
          onClose={handleClose}
        >
          {isSuspending && <MemberActivity activity={activity} />}
        </ReasonSheet>
      )}
    </>
  );
};

export default SuspensionAction;
