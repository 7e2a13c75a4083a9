import { useTranslation } from 'react-i18next';
import LabeledValue from '../../../components/view/LabeledValue';
import Row from '../../../components/view/Row';
import useFormatters from '../../../hooks/useFormatters';

/** `counts` is `{ new, update, draft }`. */
const OfferCounts = ({ counts }) => {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();

  return (
    <Row align="flex-start">
      {Object.entries(counts).map(([status, count]) => (
        <LabeledValue
          key={status}
          variant="price"
          label={t(`stockImport.counts.${status}`)}
          value={formatInteger(count)}
        />
      ))}
    </Row>
  );
};

export default OfferCounts;
