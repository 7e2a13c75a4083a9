import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useMember, useRequestIbanCode } from '../../../api/member';
import DiscardGuard from '../../../components/modals/DiscardGuard';
import ActionButton from '../../../components/view/ActionButton';
import Card from '../../../components/view/Card';
import LabeledValue from '../../../components/view/LabeledValue';
import Notice from '../../../components/view/Notice';
import ScreenLayout from '../../../components/view/ScreenLayout';
import useValidatedForm from '../../../hooks/useValidatedForm';
import { formatIban } from '../../../utils/identifiers';
import { createIbanSchema } from '../application/applicationForm';
import IbanField from '../application/IbanField';

const IbanChangeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { pharmacy } = useMember();
  const requestCode = useRequestIbanCode();
  const form = useValidatedForm(z.object({ iban: createIbanSchema(t) }), {
    iban: '',
  });

  const handleSubmit = form.handleSubmit(({ iban }) =>
    requestCode.mutate(iban, {
      onSuccess: () => navigation.navigate('IbanChangeCode', { iban }),
      onError: form.showFieldErrors,
    }),
  );

  const footer = (
    <ActionButton
      requiresNetwork
      label={t('profile.iban.sendCode')}
      isLoading={requestCode.isPending}
      onPress={handleSubmit}
    />
  );

  return (
    <ScreenLayout isSurface title={t('profile.iban.title')} footer={footer}>
      <Card isInverse>
        <LabeledValue
          isInverse
          fill={false}
          label={t('profile.iban.current')}
          value={formatIban(pharmacy.iban)}
        />
      </Card>
      <IbanField
        control={form.control}
        label={t('profile.iban.new')}
        enterKeyHint="send"
        onSubmitEditing={handleSubmit}
      />
      <Notice
        icon="shield-check"
        title={t('profile.iban.reviewNotice')}
        message={t('profile.iban.payoutsWait')}
      />
      <DiscardGuard
        hasUnsavedInput={form.formState.isDirty}
        savingRouteName="IbanChangeCode"
      />
    </ScreenLayout>
  );
};

export default IbanChangeScreen;
