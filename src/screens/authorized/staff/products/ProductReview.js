import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LabeledValue from '../../../../components/view/LabeledValue';
import LinkButton from '../../../../components/view/LinkButton';
import Row from '../../../../components/view/Row';
import useFormatters from '../../../../hooks/useFormatters';
import MemberLink from '../queue/MemberLink';
import ProductActions from './ProductActions';
import ProductCorrectionSheet from './ProductCorrectionSheet';
import useProductFields from './useProductFields';

const ProductReview = ({ review }) => {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const fields = useProductFields();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { product, creator } = review;

  const renderField = name => (
    <LabeledValue
      label={fields[name].label}
      value={fields[name].formatValue(product[name])}
    />
  );

  return (
    <>
      <Row align="flex-start">
        {renderField('category')}
        {renderField('form')}
      </Row>
      <Row align="flex-start">
        {renderField('vat_percent')}
        <LabeledValue
          label={t('staff.products.offerCount')}
          value={formatInteger(review.offer_count)}
        />
      </Row>
      {creator && (
        <MemberLink pharmacy={creator} relation={t('staff.products.creator')} />
      )}
      <LinkButton
        requiresNetwork
        icon="pencil-outline"
        label={t('staff.products.correct')}
        onPress={() => setIsCorrecting(true)}
      />
      <ProductActions review={review} />
      {isCorrecting && (
        <ProductCorrectionSheet
          review={review}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </>
  );
};

export default ProductReview;
