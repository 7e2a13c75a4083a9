import { useTranslation } from 'react-i18next';
import ChoiceRow from '../../../components/form/ChoiceRow';
import FieldMessage from '../../../components/form/FieldMessage';
import QuantityStepper from '../../../components/form/QuantityStepper';
import Column from '../../../components/view/Column';
import ListRow from '../../../components/view/ListRow';
import useFormatters from '../../../hooks/useFormatters';

/** `value` is null for the whole order, or a unit count per order line id. */
const ClaimedUnitsField = ({ lines, value, onChange, error }) => {
  const { t } = useTranslation();
  const { formatInteger, formatKurus } = useFormatters();
  const isPartial = value !== null;
  const initialQuantities = lines.length === 1 ? { [lines[0].id]: 1 } : {};

  return (
    <Column gap="md">
      <Column role="radiogroup">
        <ChoiceRow
          label={t('orders.dispute.wholeOrder')}
          isSelected={!isPartial}
          onPress={() => onChange(null)}
        />
        <ChoiceRow
          label={t('orders.report.someUnits')}
          isSelected={isPartial}
          onPress={() => onChange(value ?? initialQuantities)}
        />
      </Column>
      {isPartial &&
        lines.map(line => (
          <ListRow
            key={line.id}
            title={line.product_name}
            subtitle={`${formatInteger(line.qty)} × ${formatKurus(line.unit_price_kurus)} · ${line.batch}`}
            trailing={
              <QuantityStepper
                label={t('orders.report.unitCount', {
                  name: line.product_name,
                })}
                value={value[line.id] ?? 0}
                min={0}
                max={line.qty}
                onChange={qty => onChange({ ...value, [line.id]: qty })}
              />
            }
          />
        ))}
      <FieldMessage error={error} />
    </Column>
  );
};

export default ClaimedUnitsField;
