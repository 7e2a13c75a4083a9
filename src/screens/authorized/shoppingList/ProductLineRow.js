import PackageIllustration from '../../../components/icons/PackageIllustration';
import ListRow from '../../../components/view/ListRow';

const ProductLineRow = ({ product, ...rowProps }) => (
  <ListRow
    title={product.name}
    leading={
      <PackageIllustration
        category={product.category}
        form={product.form}
        size={44}
      />
    }
    {...rowProps}
  />
);

export default ProductLineRow;
