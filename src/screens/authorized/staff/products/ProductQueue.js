import { useTranslation } from 'react-i18next';
import { useStaffListQuery } from '../../../../api/staff/queues';
import EmptyQueue from '../queue/EmptyQueue';
import ProductReviewList from './ProductReviewList';

const ProductQueue = () => {
  const { t } = useTranslation();
  return (
    <ProductReviewList
      query={useStaffListQuery('pending-products')}
      emptyState={<EmptyQueue title={t('staff.products.empty')} />}
    />
  );
};

export default ProductQueue;
