import { useTranslation } from 'react-i18next';
import LabeledValue from '../../../../components/view/LabeledValue';
import Row from '../../../../components/view/Row';
import useFormatters from '../../../../hooks/useFormatters';

const MemberActivity = ({ activity }) => {
  const { t } = useTranslation();
  const { formatInteger, formatKurus } = useFormatters();
  return (
    <>
      <Row align="flex-start">
        <LabeledValue
          label={t('staff.activity.activeOffers')}
          value={formatInteger(activity.active_offer_count)}
        />
        <LabeledValue
          label={t('staff.activity.unpaidOrders')}
          value={formatInteger(activity.unpaid_order_count)}
        />
      </Row>
      <Row align="flex-start">
        <LabeledValue
          label={t('staff.activity.unshippedSales')}
          value={formatInteger(activity.unshipped_sale_count)}
        />
        <LabeledValue
          label={t('staff.activity.unsentPayouts')}
          value={formatKurus(activity.unsent_payout_kurus)}
        />
      </Row>
    </>
  );
};

export default MemberActivity;
