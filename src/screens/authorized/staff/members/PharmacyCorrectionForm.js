import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useCorrectPharmacy } from '../../../../api/staff/members';
import FormTextField from '../../../../components/form/FormTextField';
import DiscardGuard from '../../../../components/modals/DiscardGuard';
import ActionButton from '../../../../components/view/ActionButton';
import Notice from '../../../../components/view/Notice';
import ScreenLayout from '../../../../components/view/ScreenLayout';
import SectionHeading from '../../../../components/view/SectionHeading';
import useValidatedForm from '../../../../hooks/useValidatedForm';
import { spacing } from '../../../../styles/theme';
import AddressFields from '../../application/AddressFields';
import {
  createPharmacyDetailsSchema,
  getPharmacyDetailsDefaults,
} from '../../application/applicationForm';
import PharmacyNameField from '../../application/PharmacyNameField';
import PhoneField from '../../application/PhoneField';
import { createReasonSchema } from '../queue/reasonForm';
import mergeCorrection from './mergeCorrection';

const createSchema = t =>
  createPharmacyDetailsSchema(t).extend(
    createReasonSchema(t, t('staff.correction.reasonRequired')).shape,
  );

/** `detail` is the latest MemberDetail, which a refetch replaces while the form is open. */
const PharmacyCorrectionForm = ({ detail, onSaved }) => {
  const { t } = useTranslation();
  const correction = useCorrectPharmacy(
    detail.member.id,
    t('staff.correction.saved'),
  );
  const scrollRef = useRef();
  const defaultValues = {
    ...getPharmacyDetailsDefaults(detail.record.pharmacy),
    reason: '',
  };
  const form = useValidatedForm(createSchema(t), defaultValues);
  // The version that filled the fields. Sending a newer one would undo another agent's change.
  const [version, setVersion] = useState(detail.version);
  const {
    control,
    formState: { dirtyFields, isDirty },
  } = form;
  const hasChangedDetails = Object.keys(dirtyFields).some(
    name => name !== 'reason',
  );
  const isStale =
    version !== detail.version &&
    !correction.isPending &&
    !correction.isSuccess;

  const handleValid = values =>
    correction.mutate(
      { ...values, version },
      { onSuccess: onSaved, onError: form.showFieldErrors },
    );

  // Focus alone can leave the last field's error message below the visible area.
  const handleInvalid = errors => {
    if (Object.keys(errors).every(name => name === 'reason')) {
      scrollRef.current.scrollToEnd({ animated: false });
    }
  };

  const handleReload = () => {
    const values = mergeCorrection(
      form.formState.defaultValues,
      form.getValues(),
      defaultValues,
    );
    form.reset(defaultValues);
    form.reset(values, { keepDefaultValues: true });
    setVersion(detail.version);
  };

  // The form can open on a cached version. Without an edit, a newer one is no conflict.
  const reloadDetails = useEffectEvent(handleReload);
  useEffect(() => {
    if (isStale && !hasChangedDetails) {
      reloadDetails();
    }
  }, [isStale, hasChangedDetails]);

  const footer =
    isStale && hasChangedDetails ? (
      <>
        <Notice
          tone="error"
          icon="alert-circle"
          message={t('staff.correction.stale')}
        />
        <ActionButton
          label={t('staff.correction.reload')}
          onPress={handleReload}
        />
      </>
    ) : (
      <ActionButton
        requiresNetwork
        label={t('staff.correction.save')}
        disabled={!hasChangedDetails}
        isLoading={correction.isPending}
        onPress={form.handleSubmit(handleValid, handleInvalid)}
      />
    );

  return (
    <ScreenLayout
      isSurface
      isScrollable={false}
      title={t('staff.correction.title')}
      footer={footer}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Notice message={t('staff.correction.effect')} />
        <SectionHeading hasMarker title={t('application.sections.pharmacy')} />
        <PharmacyNameField control={control} enterKeyHint="done" />
        <PhoneField control={control} hint={t('staff.correction.phoneHint')} />
        <AddressFields
          form={form}
          scrollRef={scrollRef}
          hint={t('staff.correction.addressHint')}
        />
        <SectionHeading hasMarker title={t('staff.correction.reasonSection')} />
        <FormTextField
          multiline
          control={control}
          name="reason"
          label={t('staff.reason.label')}
          hint={t('staff.reason.shownToMember')}
        />
      </ScrollView>
      <DiscardGuard hasUnsavedInput={isDirty} />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});

export default PharmacyCorrectionForm;
