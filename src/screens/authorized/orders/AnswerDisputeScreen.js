import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAnswerDispute, useOrderQuery } from '../../../api/orders';
import DiscardGuard from '../../../components/modals/DiscardGuard';
import ActionButton from '../../../components/view/ActionButton';
import Notice from '../../../components/view/Notice';
import QueryContent from '../../../components/view/QueryContent';
import ScreenLayout from '../../../components/view/ScreenLayout';
import { showSuccessToast } from '../../../components/view/ToastHost';
import useValidatedForm from '../../../hooks/useValidatedForm';
import StatementField from './StatementField';

const createSchema = t =>
  z.object({ answer: z.string().trim().min(1, t('orders.answer.required')) });

const AnswerDisputeScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const query = useOrderQuery(orderId);
  const answerDispute = useAnswerDispute(orderId);
  const form = useValidatedForm(createSchema(t), { answer: '' });

  const handleSuccess = () => {
    showSuccessToast(t('orders.answer.sent'));
    navigation.popTo('OrderDetail', { orderId });
  };

  const handleSubmit = form.handleSubmit(values =>
    answerDispute.mutate(values, {
      onSuccess: handleSuccess,
      onError: form.showFieldErrors,
    }),
  );

  return (
    <ScreenLayout
      isSurface
      title={t('orders.answer.title')}
      footer={
        query.data && (
          <ActionButton
            requiresNetwork
            label={t('orders.answer.submit')}
            isLoading={answerDispute.isPending}
            onPress={handleSubmit}
          />
        )
      }
    >
      <QueryContent query={query}>
        {({ dispute }) => (
          <>
            <Notice
              tone="warning"
              icon="message-alert"
              title={t(`orders.disputeReason.${dispute.reason}`)}
              message={dispute.note}
            />
            <StatementField
              control={form.control}
              name="answer"
              label={t('orders.answer.label')}
              hint={t('orders.answer.hint')}
            />
          </>
        )}
      </QueryContent>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </ScreenLayout>
  );
};

export default AnswerDisputeScreen;
