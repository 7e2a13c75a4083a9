import PackageIllustration from '../../../components/icons/PackageIllustration';
import ListRow from '../../../components/view/ListRow';
import { formatGtin } from '../../../utils/gtin';

const ProductRow = ({ product, ...rowProps }) => (
  <ListRow
    title={product.name}
    subtitle={formatGtin(product.gtin)}
    leading={
      <PackageIllustration
        category={product.category}
        form={product.form}
        size={52}
      />
    }
    {...rowProps}
  />
);

export default ProductRow;
