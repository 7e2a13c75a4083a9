import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewFile } from '../../../api/stockImports';
import SelectField from '../../../components/form/SelectField';
import BottomSheet from '../../../components/modals/BottomSheet';
import ActionButton from '../../../components/view/ActionButton';
import Notice from '../../../components/view/Notice';
import OfflineReason from '../../../components/view/OfflineReason';
import Typography from '../../../components/view/Typography';
import { FIELD_NAMES, REQUIRED_FIELD_NAMES } from './rows';

const NO_COLUMN = -1;

/** Chooses the sheet and each field's column, and has the file read again with them. */
const ColumnsSheet = ({ preview, hasEditedRows, onChange, onClose }) => {
  const { t } = useTranslation();
  const mutation = usePreviewFile();
  const [mapping, setMapping] = useState(preview.mapping);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { file, sheet_index: sheetIndex, sheet_names: sheetNames } = preview;

  const columnOptions = preview.columns
    .map(({ title, example }, index) => ({
      value: index,
      label: title || t('stockImport.columns.untitled', { number: index + 1 }),
      description: example,
    }))
    .filter(({ value }) => Object.values(preview.columns[value]).some(Boolean));
  const noColumnOption = {
    value: NO_COLUMN,
    label: t('stockImport.columns.none'),
  };

  const findError = name => {
    if (!(name in mapping)) {
      return (
        REQUIRED_FIELD_NAMES.includes(name) && t('stockImport.columns.required')
      );
    }
    const isShared = Object.keys(mapping).some(
      otherName => otherName !== name && mapping[otherName] === mapping[name],
    );
    return isShared && t('stockImport.columns.shared');
  };

  const readFile = (params, onRead) =>
    mutation.mutate(
      { file, params },
      {
        onSuccess: newPreview => {
          onChange({ ...newPreview, file });
          onRead(newPreview);
        },
      },
    );

  const handleSheetChange = index =>
    index !== sheetIndex &&
    readFile({ sheet_index: index }, sheet => setMapping(sheet.mapping));

  const handleColumnChange = (name, index) =>
    setMapping(
      Object.fromEntries(
        Object.entries({ ...mapping, [name]: index }).filter(
          ([, columnIndex]) => columnIndex !== NO_COLUMN,
        ),
      ),
    );

  const handleApply = () => {
    setIsSubmitted(true);
    if (FIELD_NAMES.some(findError)) {
      return;
    }
    if (FIELD_NAMES.every(name => mapping[name] === preview.mapping[name])) {
      onClose();
    } else {
      readFile({ sheet_index: sheetIndex, ...mapping }, onClose);
    }
  };

  const renderColumnField = name => (
    <SelectField
      key={name}
      label={t(`stockImport.fields.${name}`)}
      placeholder={t('listings.newProduct.choose')}
      {...(REQUIRED_FIELD_NAMES.includes(name)
        ? { options: columnOptions, value: mapping[name] }
        : {
            options: [noColumnOption, ...columnOptions],
            value: mapping[name] ?? NO_COLUMN,
          })}
      onChange={index => handleColumnChange(name, index)}
      hint={preview.columns[mapping[name]]?.example}
      error={isSubmitted && findError(name)}
    />
  );

  return (
    <BottomSheet
      title={t('stockImport.columns.title')}
      onClose={onClose}
      error={mutation.error}
      footer={
        <>
          <ActionButton
            requiresNetwork
            label={t('stockImport.apply')}
            isLoading={mutation.isPending}
            onPress={handleApply}
          />
          <OfflineReason />
        </>
      }
    >
      <Typography color="foregroundMuted">
        {t('stockImport.columns.message')}
      </Typography>
      {hasEditedRows && (
        <Notice tone="warning" message={t('stockImport.columns.resetsRows')} />
      )}
      {sheetNames.length > 1 && (
        <SelectField
          label={t('stockImport.columns.sheet')}
          options={sheetNames.map((label, value) => ({ label, value }))}
          value={sheetIndex}
          disabled={mutation.isPending}
          onChange={handleSheetChange}
        />
      )}
      {FIELD_NAMES.map(renderColumnField)}
    </BottomSheet>
  );
};

export default ColumnsSheet;
