import { useTranslation } from 'react-i18next';
import TextField from '../../../components/form/TextField';
import Column from '../../../components/view/Column';
import FilterChip from '../../../components/view/FilterChip';
import Row from '../../../components/view/Row';
import useFormatters from '../../../hooks/useFormatters';
import { parseExpiry } from '../../../utils/expiryInput';
import { parseKurus } from '../../../utils/fieldSchemas';

const MAX_CELL_LENGTH = 200;

const INPUT_PROPS = {
  gtin: { inputMode: 'numeric' },
  name: { autoCapitalize: 'words', wrapsText: true },
  batch: { autoCapitalize: 'characters', autoCorrect: false },
  expiry: { inputMode: 'decimal' },
  qty: { inputMode: 'numeric' },
  price: { inputMode: 'decimal' },
};

/** One cell of `row`, with its problem until `text` is edited. An ambiguous cell offers its readings as choices. */
const CellField = ({ name, row, text, hint, fill, onChange }) => {
  const { t } = useTranslation();
  const { formatDate, formatKurus } = useFormatters();
  const problem = row.problems.find(({ field }) => field === name);

  const formatReading = reading => {
    if (name === 'expiry') {
      const date = parseExpiry(reading);
      return date ? formatDate(date, 'dayAndYear') : reading;
    }
    return name === 'price' ? formatKurus(parseKurus(reading)) : reading;
  };

  return (
    <Column gap="xs" fill={fill}>
      <TextField
        label={t(`stockImport.fields.${name}`)}
        value={text}
        onChangeText={onChange}
        error={text === row.cells[name] && problem?.message}
        maxLength={MAX_CELL_LENGTH}
        enterKeyHint="done"
        hint={hint}
        {...INPUT_PROPS[name]}
      />
      {problem?.readings.length > 0 && (
        <Row wrap gap="xs">
          {problem.readings.map(reading => (
            <FilterChip
              key={reading}
              role="radio"
              label={formatReading(reading)}
              isSelected={reading === text}
              onPress={() => onChange(reading)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
};

export default CellField;
