import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewRows } from '../../../api/stockImports';
import ConfirmationSheet from '../../../components/modals/ConfirmationSheet';
import ActionButton from '../../../components/view/ActionButton';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import CellField from './CellField';
import { applyCells, listRelatedRows, replaceRows } from './rows';

/** Corrects or removes a row. The server parses the text, by the same rules as a file's. */
const RowSheet = ({ initialRow, rows, onRowsChange, onClose }) => {
  const { t } = useTranslation();
  const mutation = usePreviewRows();
  const [row, setRow] = useState(initialRow);
  const [cells, setCells] = useState(row.cells);

  const handleSave = () =>
    mutation.mutate(
      [...listRelatedRows(rows, row, cells.gtin), applyCells(row, cells)].sort(
        (first, second) => first.number - second.number,
      ),
      {
        onSuccess: response => {
          const savedRow = response.rows.find(
            ({ number }) => number === row.number,
          );
          onRowsChange(replaceRows(rows, response.rows));
          if (savedRow.problems.length === 0) {
            onClose();
          } else {
            setRow(savedRow);
            setCells(savedRow.cells);
          }
        },
      },
    );

  const handleRemove = () => {
    const removeRow = changedRows => {
      const otherRows = rows.filter(({ number }) => number !== row.number);
      onRowsChange(replaceRows(otherRows, changedRows));
      onClose();
    };
    const relatedRows = listRelatedRows(rows, row);
    if (relatedRows.length === 0) {
      removeRow([]);
    } else {
      mutation.mutate(relatedRows, {
        onSuccess: response => removeRow(response.rows),
      });
    }
  };

  const renderField = (name, fieldProps) => (
    <CellField
      name={name}
      row={row}
      text={cells[name]}
      onChange={text => setCells({ ...cells, [name]: text })}
      {...fieldProps}
    />
  );

  const removeButton = (
    <ActionButton
      fill
      requiresNetwork
      variant="secondary"
      label={t('stockImport.row.remove')}
      disabled={mutation.isPending}
      onPress={handleRemove}
    />
  );

  const usesCatalogName =
    row.product_name !== null &&
    !row.problems.some(({ field }) => field === 'name');

  return (
    <ConfirmationSheet
      title={t('stockImport.row.title', { number: row.number })}
      onClose={onClose}
      mutation={mutation}
      hasUnsavedInput={Object.keys(cells).some(
        name => cells[name] !== row.cells[name],
      )}
      cancelButton={removeButton}
      confirmLabel={t('stockImport.apply')}
      onConfirm={handleSave}
    >
      {usesCatalogName ? (
        <Typography color="foregroundMuted">{row.product_name}</Typography>
      ) : (
        renderField('name')
      )}
      {renderField('gtin')}
      <Row gap="md" align="flex-start">
        {renderField('batch', {
          fill: true,
          hint: cells.batch === '' && t('stockImport.row.batchHint'),
        })}
        {renderField('expiry', { fill: true })}
      </Row>
      <Row gap="md" align="flex-start">
        {renderField('qty', { fill: true })}
        {renderField('price', {
          fill: true,
          hint: t('listings.stock.includesVat'),
        })}
      </Row>
    </ConfirmationSheet>
  );
};

export default RowSheet;
