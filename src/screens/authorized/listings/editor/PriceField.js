import useFormatters from '../../../../hooks/useFormatters';
import { parseKurus } from '../../../../utils/fieldSchemas';
import FormattingField from './FormattingField';

const PriceField = props => {
  const { formatKurus } = useFormatters();

  const formatText = text => {
    const kurus = parseKurus(text);
    return kurus && formatKurus(kurus);
  };

  return (
    <FormattingField
      formatText={formatText}
      inputMode="decimal"
      placeholder={formatKurus(0)}
      {...props}
    />
  );
};

export default PriceField;
