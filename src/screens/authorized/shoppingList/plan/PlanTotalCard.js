import { useTranslation } from 'react-i18next';
import { listPlanLines } from '../../../../api/shoppingList';
import Card from '../../../../components/view/Card';
import Column from '../../../../components/view/Column';
import Notice from '../../../../components/view/Notice';
import Typography from '../../../../components/view/Typography';
import useFormatters from '../../../../hooks/useFormatters';

const PlanTotalCard = ({ plan }) => {
  const { t } = useTranslation();
  const { formatKurus } = useFormatters();
  const productCount = new Set(listPlanLines(plan).map(line => line.product.id))
    .size;
  const details = [
    t('shoppingList.productCount', { count: productCount }),
    t('shoppingList.plan.sellerCount', { count: plan.groups.length }),
    t('shoppingList.plan.shippingIncluded'),
  ];
  const differences = [
    plan.shortages.length > 0 &&
      t('shoppingList.plan.shortage.partialTitle', {
        count: plan.shortages.length,
      }),
    plan.surpluses.length > 0 &&
      t('shoppingList.plan.surplus.title', { count: plan.surpluses.length }),
  ].filter(Boolean);

  return (
    <Card isInverse>
      <Column gap="xs">
        <Typography variant="caption" color="foregroundInverseMuted">
          {details.join(' · ')}
        </Typography>
        <Typography variant="display" color="foregroundInverse">
          {formatKurus(plan.total_kurus)}
        </Typography>
        {differences.length > 0 && (
          <Typography variant="captionStrong" color="accentOnInverse">
            {differences.join(' · ')}
          </Typography>
        )}
      </Column>
      {plan.saving_kurus > 0 && (
        <Notice
          tone="success"
          icon="trending-down"
          message={t('shoppingList.plan.savingBasis')}
          title={t('shoppingList.plan.saving', {
            amount: formatKurus(plan.saving_kurus),
          })}
        />
      )}
      {plan.is_lowest && plan.saving_kurus === 0 && (
        <Notice
          tone="success"
          icon="check-circle"
          message={t('shoppingList.plan.lowest')}
        />
      )}
      {!plan.is_lowest && (
        <Notice
          tone="warning"
          icon="timer-sand"
          message={t('shoppingList.plan.unproven')}
        />
      )}
    </Card>
  );
};

export default PlanTotalCard;
