import { useTranslation } from 'react-i18next';
import FormTextField from '../../../../components/form/FormTextField';
import ConfirmationSheet from '../../../../components/modals/ConfirmationSheet';
import FilterChip from '../../../../components/view/FilterChip';
import FilterChipGroup from '../../../../components/view/FilterChipGroup';
import useValidatedForm from '../../../../hooks/useValidatedForm';
import { createReasonSchema } from './reasonForm';

/**
 * Confirms a decision that needs a reason, and calls `onConfirm(reason)`. A template fills the
 * field in `readerLanguage`, the language of the member who will read it, or follows typed text.
 */
const ReasonSheet = ({
  templateNames,
  readerLanguage,
  hint,
  onConfirm,
  children,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const form = useValidatedForm(
    createReasonSchema(t, t('staff.reason.required')),
    { reason: '' },
  );
  const currentReason = form.watch('reason').trim();
  const getTemplateText = name =>
    t(`staff.templateTexts.${name}`, { lng: readerLanguage });
  const hasTypedText = !['', ...templateNames.map(getTemplateText)].includes(
    currentReason,
  );

  const applyTemplate = text => {
    if (!currentReason.includes(text)) {
      const reason = hasTypedText ? `${currentReason}\n${text}` : text;
      form.setValue('reason', reason, { shouldValidate: true });
    }
  };

  const renderTemplate = name => {
    const text = getTemplateText(name);
    return (
      <FilterChip
        key={name}
        role="radio"
        label={t(`staff.templateLabels.${name}`)}
        isSelected={currentReason.includes(text)}
        onPress={() => applyTemplate(text)}
      />
    );
  };

  return (
    <ConfirmationSheet
      onConfirm={form.handleSubmit(({ reason }) => onConfirm(reason))}
      hasUnsavedInput={hasTypedText}
      {...sheetProps}
    >
      {children}
      <FilterChipGroup>{templateNames.map(renderTemplate)}</FilterChipGroup>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('staff.reason.label')}
        hint={hint}
        multiline
      />
    </ConfirmationSheet>
  );
};

export default ReasonSheet;
