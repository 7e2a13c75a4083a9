import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useMember, useSubmitApplication } from '../../../api/member';
import { useIsUploading } from '../../../api/uploads';
import DiscardGuard from '../../../components/modals/DiscardGuard';
import ActionButton from '../../../components/view/ActionButton';
import Notice from '../../../components/view/Notice';
import ScreenLayout from '../../../components/view/ScreenLayout';
import useValidatedForm from '../../../hooks/useValidatedForm';
import { spacing } from '../../../styles/theme';
import useRequestNotificationPermission from '../notifications/useRequestNotificationPermission';
import ApplicationFields from './ApplicationFields';
import {
  createApplicationSchema,
  getApplicationDefaults,
  toApplicationRequest,
} from './applicationForm';

/** The first application, or a correction of the member's previous one. */
const ApplicationFormScreen = ({ navigation, headerAction }) => {
  const { t } = useTranslation();
  const { pharmacy, reject_reason: rejectReason } = useMember();
  const submitApplication = useSubmitApplication();
  const isUploading = useIsUploading();
  const requestPermission = useRequestNotificationPermission();
  const scrollRef = useRef();
  const form = useValidatedForm(
    createApplicationSchema(t),
    getApplicationDefaults(pharmacy),
  );

  const handleSubmit = form.handleSubmit(values =>
    submitApplication.mutate(toApplicationRequest(values), {
      onSuccess: () => {
        navigation.popTo('ApplicationStatus');
        requestPermission();
      },
      onError: form.showFieldErrors,
    }),
  );

  const footer = (
    <ActionButton
      requiresNetwork
      label={pharmacy ? t('application.resubmit') : t('application.submit')}
      disabled={isUploading}
      isLoading={submitApplication.isPending}
      onPress={handleSubmit}
    />
  );

  return (
    <ScreenLayout
      isSurface
      isScrollable={false}
      title={t('application.title')}
      headerAction={headerAction}
      footer={footer}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {!pharmacy && (
          <Notice
            tone="success"
            icon="shield-check"
            title={t('application.intro.title')}
            message={t('application.intro.message')}
          />
        )}
        {Boolean(rejectReason) && (
          <Notice
            tone="error"
            icon="alert-circle"
            title={t('application.rejected.reason')}
            message={rejectReason}
          />
        )}
        <ApplicationFields form={form} scrollRef={scrollRef} />
      </ScrollView>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});

export default ApplicationFormScreen;
