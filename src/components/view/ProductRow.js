import { formatGtin } from '../../utils/gtin';
import PackageIllustration from '../icons/PackageIllustration';
import ListRow from './ListRow';

/** A ListRow for a product. The default subtitle is its barcode. */
const ProductRow = ({ product, pictureSize = 52, ...rowProps }) => (
  <ListRow
    title={product.name}
    subtitle={formatGtin(product.gtin)}
    leading={
      <PackageIllustration
        category={product.category}
        form={product.form}
        size={pictureSize}
      />
    }
    {...rowProps}
  />
);

export default ProductRow;
