import { useTranslation } from 'react-i18next';
import AmountRow from '../../../components/view/AmountRow';
import AttachmentThumbnail from '../../../components/view/AttachmentThumbnail';
import Card from '../../../components/view/Card';
import Divider from '../../../components/view/Divider';
import LabeledValue from '../../../components/view/LabeledValue';
import Row from '../../../components/view/Row';
import SectionHeading from '../../../components/view/SectionHeading';
import StatusChip from '../../../components/view/StatusChip';
import useFormatters from '../../../hooks/useFormatters';

const getOutcome = ({ dispute, refunded_goods_kurus: refundedKurus }) =>
  refundedKurus > 0 ? 'partial_refund' : (dispute.resolution ?? 'open');

const Statement = ({ label, text }) =>
  Boolean(text) && (
    <LabeledValue fill={false} variant="body" label={label} value={text} />
  );

/** The claim, both parties' statements and the decision. */
const DisputeCard = ({ order }) => {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { dispute } = order;
  const outcome = getOutcome(order);
  const claimedUnits = order.lines.flatMap(line => {
    const claim = dispute.lines.find(
      ({ order_line_id: lineId }) => lineId === line.id,
    );
    return claim ? [`${formatInteger(claim.qty)} × ${line.product_name}`] : [];
  });

  return (
    <Card>
      <SectionHeading
        title={t(`orders.disputeReason.${dispute.reason}`)}
        action={
          <StatusChip
            label={t(`orders.disputeOutcome.${outcome}`)}
            tone={outcome === 'open' ? 'warning' : 'neutral'}
          />
        }
      />
      <Statement
        label={t('orders.dispute.scope')}
        text={claimedUnits.join('\n') || t('orders.dispute.wholeOrder')}
      />
      <Statement label={t('orders.dispute.buyerNote')} text={dispute.note} />
      {dispute.photos.length > 0 && (
        <Row wrap>
          {dispute.photos.map(photo => (
            <AttachmentThumbnail key={photo.id} upload={photo} />
          ))}
        </Row>
      )}
      <Statement
        label={t('orders.dispute.sellerAnswer')}
        text={dispute.seller_answer}
      />
      <Statement
        label={t('orders.dispute.resolutionNote')}
        text={dispute.resolution_note}
      />
      <Divider />
      <AmountRow
        label={t('orders.dispute.claim')}
        amountKurus={dispute.claim_kurus}
      />
    </Card>
  );
};

export default DisputeCard;
