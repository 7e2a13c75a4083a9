import { useTranslation } from 'react-i18next';
import { useProductDemandQuery } from '../../../api/stockAlerts';
import Notice from '../../../components/view/Notice';

/** Tells a seller how many pharmacies follow the product, if any do. */
const DemandNotice = ({ productId }) => {
  const { t } = useTranslation();
  const count = useProductDemandQuery(productId).data?.waiting_pharmacy_count;

  return (
    count > 0 && (
      <Notice
        tone="success"
        icon="bell-ring"
        message={t('stockAlerts.demand', { count })}
      />
    )
  );
};

export default DemandNotice;
