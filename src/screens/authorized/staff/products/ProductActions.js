import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductDecision } from '../../../../api/staff/products';
import ActionButton from '../../../../components/view/ActionButton';
import OfflineReason from '../../../../components/view/OfflineReason';
import Row from '../../../../components/view/Row';
import OneTapButton from '../queue/OneTapButton';
import ReasonSheet from '../queue/ReasonSheet';

const TEMPLATE_NAMES = {
  restrict: ['medicine', 'recalled'],
  approve: ['notMedicine'],
};

/** Approves a pending product with one tap. Restricting, and lifting that, need a reason. */
const ProductActions = ({ review: { id, version, product } }) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name, review_status: status } = product;
  const verdict = status === 'restricted' ? 'approve' : 'restrict';
  const label = t(`staff.products.restriction.labels.${verdict}`);
  const approval = useProductDecision(id, 'approve', {
    successMessage: t('staff.approved', { name }),
  });
  const restrictionChange = useProductDecision(id, verdict, {
    successMessage: t(`staff.products.restriction.results.${verdict}`),
    isInSheet: true,
  });

  return (
    <>
      <Row gap="md" align="stretch">
        <ActionButton
          fill
          requiresNetwork
          variant="secondary"
          label={label}
          disabled={approval.isPending}
          onPress={() => setIsConfirming(true)}
        />
        {status === 'pending' && (
          <OneTapButton
            fill
            label={t('staff.approve')}
            isLoading={approval.isPending}
            onPress={() => approval.mutate({ version })}
          />
        )}
      </Row>
      <OfflineReason />
      {isConfirming && (
        <ReasonSheet
          isDestructive={verdict === 'restrict'}
          title={label}
          message={t(`staff.products.restriction.effects.${verdict}`, { name })}
          hint={t('staff.reason.staffOnly')}
          confirmLabel={label}
          templateNames={TEMPLATE_NAMES[verdict]}
          mutation={restrictionChange}
          onConfirm={reason => restrictionChange.mutate({ version, reason })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default ProductActions;
