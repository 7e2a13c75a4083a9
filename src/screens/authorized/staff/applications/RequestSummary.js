import Monogram from '../../../../components/view/Monogram';
import ItemSummary from '../queue/ItemSummary';
import WaitingTimeChip from '../queue/WaitingTimeChip';

const RequestSummary = ({ pharmacy, submittedAt, isExpanded }) => (
  <ItemSummary
    leading={<Monogram name={pharmacy.name} />}
    title={pharmacy.name}
    subtitle={`${pharmacy.district}, ${pharmacy.city}`}
    trailing={<WaitingTimeChip since={submittedAt} />}
    isExpanded={isExpanded}
  />
);

export default RequestSummary;
