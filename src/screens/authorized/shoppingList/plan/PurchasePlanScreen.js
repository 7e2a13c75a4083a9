import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../../api/RequestError';
import {
  listPlanLines,
  useAcceptPlan,
  usePurchasePlanQuery,
} from '../../../../api/shoppingList';
import ActionButton from '../../../../components/view/ActionButton';
import EmptyState from '../../../../components/view/EmptyState';
import Notice from '../../../../components/view/Notice';
import QueryContent from '../../../../components/view/QueryContent';
import ScreenLayout from '../../../../components/view/ScreenLayout';
import CartEffects from './CartEffects';
import PlanSellerCard from './PlanSellerCard';
import PlanTotalCard from './PlanTotalCard';
import ShortageCard from './ShortageCard';
import SurplusCard from './SurplusCard';

const PurchasePlanScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = usePurchasePlanQuery();
  const acceptPlan = useAcceptPlan();
  const plan = query.data;
  const hasNewLines =
    Boolean(plan) && listPlanLines(plan).some(line => !line.is_kept);

  const openCart = () => navigation.popTo('Tabs', { screen: 'Cart' });

  const renderPlan = () => (
    <>
      {hasNewLines ? (
        <>
          <PlanTotalCard plan={plan} />
          <CartEffects plan={plan} />
          {plan.groups.map(group => (
            <PlanSellerCard key={group.seller.id} group={group} />
          ))}
          <SurplusCard surpluses={plan.surpluses} />
        </>
      ) : (
        <EmptyState
          icon="magnify"
          title={t('shoppingList.plan.empty.title')}
          message={t('shoppingList.plan.empty.message')}
          actionLabel={t('shoppingList.plan.empty.action')}
          onAction={navigation.goBack}
        />
      )}
      {plan.shortages.length > 0 && <ShortageCard shortages={plan.shortages} />}
    </>
  );

  const footer = hasNewLines && (
    <>
      {acceptPlan.error && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={getErrorMessage(acceptPlan.error)}
        />
      )}
      <ActionButton
        label={t('shoppingList.plan.accept')}
        requiresNetwork
        isLoading={acceptPlan.isPending}
        onPress={() => acceptPlan.mutate(plan, { onSuccess: openCart })}
      />
    </>
  );

  return (
    <ScreenLayout
      title={
        plan?.is_lowest === false
          ? t('shoppingList.plan.unprovenTitle')
          : t('shoppingList.plan.title')
      }
      onRefresh={query.refetch}
      footer={footer}
    >
      {query.isLoading && (
        <Notice
          icon="calculator-variant-outline"
          message={t('shoppingList.plan.calculating')}
        />
      )}
      {!plan && query.error?.code === 'checkout_already_open' ? (
        <EmptyState
          icon="credit-card-clock-outline"
          title={t('shoppingList.plan.openCheckout')}
          message={getErrorMessage(query.error)}
          actionLabel={t('shoppingList.plan.openCart')}
          onAction={openCart}
        />
      ) : (
        <QueryContent query={query} placeholderShape="list">
          {renderPlan}
        </QueryContent>
      )}
    </ScreenLayout>
  );
};

export default PurchasePlanScreen;
