import { useTranslation } from 'react-i18next';
import PackageIllustration from '../../../../components/icons/PackageIllustration';
import StatusChip from '../../../../components/view/StatusChip';
import { formatGtin } from '../../../../utils/gtin';
import ItemSummary from '../queue/ItemSummary';
import ReviewQueue from '../queue/ReviewQueue';
import WaitingTimeChip from '../queue/WaitingTimeChip';
import ProductReview from './ProductReview';

const STATUS_TONES = { approved: 'success', restricted: 'error' };

const renderDetails = review => <ProductReview review={review} />;

const ProductReviewList = listProps => {
  const { t } = useTranslation();

  const renderSummary = ({ product, created_at: createdAt }, isExpanded) => {
    const { category, form, review_status: status } = product;
    return (
      <ItemSummary
        leading={
          <PackageIllustration category={category} form={form} size={48} />
        }
        title={product.name}
        subtitle={formatGtin(product.gtin)}
        trailing={
          status === 'pending' ? (
            <WaitingTimeChip since={createdAt} />
          ) : (
            <StatusChip
              tone={STATUS_TONES[status]}
              label={t(`staff.products.status.${status}`)}
            />
          )
        }
        isExpanded={isExpanded}
      />
    );
  };

  return (
    <ReviewQueue
      renderSummary={renderSummary}
      renderDetails={renderDetails}
      {...listProps}
    />
  );
};

export default ProductReviewList;
