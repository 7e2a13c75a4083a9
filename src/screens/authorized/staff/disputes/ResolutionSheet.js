import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueDecision } from '../../../../api/staff/queues';
import QuantityStepper from '../../../../components/form/QuantityStepper';
import AmountRow from '../../../../components/view/AmountRow';
import ListRow from '../../../../components/view/ListRow';
import Notice from '../../../../components/view/Notice';
import useFormatters from '../../../../hooks/useFormatters';
import { DEFAULT_LANGUAGE } from '../../../../i18n';
import ReasonSheet from '../queue/ReasonSheet';
import {
  calculateGoodsKurus,
  countUnits,
  getClaimedQuantities,
  selectLines,
} from './claims';

const OUTCOMES = {
  refund: { verdict: 'refund', templateNames: ['claimProven', 'notDelivered'] },
  release: { verdict: 'release', templateNames: ['claimUnproven', 'agreed'] },
  partialRefund: {
    verdict: 'release',
    templateNames: ['claimPartlyProven', 'agreed'],
  },
};

/** Confirms `outcome`, a key of OUTCOMES. A partial refund starts from the buyer's claim. */
const ResolutionSheet = ({ dispute, outcome, onClose }) => {
  const { t } = useTranslation();
  const { formatInteger, formatKurus } = useFormatters();
  const { id, version, order } = dispute;
  const { verdict, templateNames } = OUTCOMES[outcome];
  const isPartial = outcome === 'partialRefund';
  const [quantities, setQuantities] = useState(() =>
    getClaimedQuantities(dispute),
  );
  const resolution = useQueueDecision('disputes', id, verdict, {
    successMessage: t(`staff.disputes.results.${outcome}`),
    isInSheet: true,
  });

  const refundedLines = selectLines(order.lines, quantities);
  const refundedUnitCount = countUnits(refundedLines);
  const isSelectionValid =
    refundedUnitCount > 0 && refundedUnitCount < countUnits(order.lines);

  const handleConfirm = reason => {
    if (!isPartial) {
      resolution.mutate({ version, reason });
    } else if (isSelectionValid) {
      resolution.mutate({
        version,
        reason,
        refunded_quantities: Object.fromEntries(
          refundedLines.map(line => [line.id, line.qty]),
        ),
      });
    }
  };

  const renderLine = line => (
    <ListRow
      key={line.id}
      title={line.product_name}
      subtitle={`${formatInteger(line.qty)} × ${formatKurus(line.unit_price_kurus)}`}
      trailing={
        <QuantityStepper
          label={t('staff.disputes.refundedUnits', { name: line.product_name })}
          min={0}
          max={line.qty}
          value={quantities[line.id] ?? 0}
          onChange={qty => setQuantities({ ...quantities, [line.id]: qty })}
        />
      }
    />
  );

  return (
    <ReasonSheet
      title={t(`staff.disputes.labels.${outcome}`)}
      message={t(`staff.disputes.effects.${outcome}`, {
        total: formatKurus(order.total_kurus),
        payout: formatKurus(order.payout_kurus),
      })}
      hint={t('staff.reason.shownToParties')}
      confirmLabel={t('staff.disputes.confirm')}
      templateNames={templateNames}
      readerLanguage={DEFAULT_LANGUAGE}
      mutation={resolution}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {isPartial && (
        <>
          {order.lines.map(renderLine)}
          {isSelectionValid ? (
            <AmountRow
              isTotal
              label={t('staff.disputes.refundAmount')}
              amountKurus={calculateGoodsKurus(refundedLines)}
            />
          ) : (
            <Notice tone="warning" message={t('staff.disputes.selectUnits')} />
          )}
        </>
      )}
    </ReasonSheet>
  );
};

export default ResolutionSheet;
