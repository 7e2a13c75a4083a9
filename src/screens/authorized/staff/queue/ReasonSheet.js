import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import FormTextField from '../../../../components/form/FormTextField';
import ConfirmationSheet from '../../../../components/modals/ConfirmationSheet';
import FilterChip from '../../../../components/view/FilterChip';
import useValidatedForm from '../../../../hooks/useValidatedForm';
import { spacing } from '../../../../styles/theme';

const MAX_REASON_LENGTH = 500;

const createSchema = t =>
  z.object({ reason: z.string().trim().min(1, t('staff.reason.required')) });

/**
 * Confirms a decision that needs a reason, and calls `onConfirm(reason)`. A template fills the
 * field in `readerLanguage`, the language of the member who will read it.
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
  const form = useValidatedForm(createSchema(t), { reason: '' });
  const typedReason = form.watch('reason');

  const renderTemplate = name => {
    const text = t(`staff.templateTexts.${name}`, { lng: readerLanguage });
    return (
      <FilterChip
        key={name}
        role="radio"
        label={t(`staff.templateLabels.${name}`)}
        isSelected={typedReason === text}
        onPress={() => form.setValue('reason', text, { shouldValidate: true })}
      />
    );
  };

  return (
    <ConfirmationSheet
      onConfirm={form.handleSubmit(({ reason }) => onConfirm(reason))}
      {...sheetProps}
    >
      {children}
      <View role="radiogroup" style={styles.templates}>
        {templateNames.map(renderTemplate)}
      </View>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('staff.reason.label')}
        hint={hint}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
    </ConfirmationSheet>
  );
};

const styles = StyleSheet.create({
  templates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default ReasonSheet;
