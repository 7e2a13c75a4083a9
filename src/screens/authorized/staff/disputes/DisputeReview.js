import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../../components/view/ActionButton';
import AmountRow from '../../../../components/view/AmountRow';
import Column from '../../../../components/view/Column';
import Divider from '../../../../components/view/Divider';
import LabeledValue from '../../../../components/view/LabeledValue';
import OfflineReason from '../../../../components/view/OfflineReason';
import Row from '../../../../components/view/Row';
import { countUnits, getClaimedQuantities } from './claims';
import DisputedLine from './DisputedLine';
import PartyStatement from './PartyStatement';
import ResolutionSheet from './ResolutionSheet';

const DisputeReview = ({ dispute }) => {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState(null);
  const { order } = dispute;
  const { shipment } = order;
  const claimedQuantities = getClaimedQuantities(dispute);

  return (
    <>
      <PartyStatement
        pharmacy={order.buyer}
        relation={t('staff.disputes.buyer')}
        statement={dispute.note}
        placeholder={t('staff.disputes.noNote')}
        photos={dispute.photos}
      />
      <PartyStatement
        pharmacy={order.seller}
        relation={t('staff.disputes.seller')}
        statement={dispute.seller_answer}
        placeholder={t('staff.disputes.noAnswer')}
      />
      <Divider />
      {order.lines.map(line => (
        <DisputedLine
          key={line.id}
          line={line}
          claimedQty={claimedQuantities[line.id]}
        />
      ))}
      {shipment && (
        <Row align="flex-start">
          <LabeledValue
            label={shipment.carrier_name}
            value={shipment.tracking_no}
          />
          <LabeledValue
            label={t('staff.disputes.carrierStatus')}
            value={t(`orders.shipmentStatus.${shipment.status}`)}
          />
        </Row>
      )}
      <Divider />
      <Column gap="sm">
        <AmountRow
          label={t('staff.disputes.orderTotal')}
          amountKurus={order.total_kurus}
        />
        <AmountRow
          isTotal
          label={t('staff.disputes.claim')}
          amountKurus={dispute.claim_kurus}
        />
      </Column>
      <Row gap="md" align="stretch">
        <ActionButton
          fill
          requiresNetwork
          variant="secondary"
          label={t('staff.disputes.labels.release')}
          onPress={() => setOutcome('release')}
        />
        <ActionButton
          fill
          requiresNetwork
          variant="secondary"
          label={t('staff.disputes.labels.refund')}
          onPress={() => setOutcome('refund')}
        />
      </Row>
      {countUnits(order.lines) > 1 && (
        <ActionButton
          requiresNetwork
          variant={
            dispute.claim_kurus < order.total_kurus ? 'primary' : 'secondary'
          }
          label={t('staff.disputes.labels.partialRefund')}
          onPress={() => setOutcome('partialRefund')}
        />
      )}
      <OfflineReason />
      {outcome && (
        <ResolutionSheet
          dispute={dispute}
          outcome={outcome}
          onClose={() => setOutcome(null)}
        />
      )}
    </>
  );
};

export default DisputeReview;
