import { useTranslation } from 'react-i18next';
import { useMember } from '../../../api/member';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import Notice from '../../../components/view/Notice';
import ProductRow from '../../../components/view/ProductRow';
import Row from '../../../components/view/Row';
import SectionHeading from '../../../components/view/SectionHeading';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import SellerGroupList from '../cart/SellerGroupList';
import TotalsCard from '../cart/TotalsCard';

const AddressCard = () => {
  const { t } = useTranslation();
  const { name, address, district, city } = useMember().pharmacy;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile name="map-marker" size={40} />
        <Column fill>
          <Typography variant="caption" color="foregroundMuted">
            {t('checkout.address')}
          </Typography>
          <Typography variant="bodyStrong">{name}</Typography>
          <Typography>{address}</Typography>
          <Typography>{`${district}, ${city}`}</Typography>
        </Column>
      </Row>
    </Card>
  );
};

const SummaryLine = ({ line }) => {
  const { formatInteger, formatKurus } = useFormatters();
  const { qty, unit_price_kurus: unitPriceKurus } = line.current;
  return (
    <ProductRow
      product={line.offer.product}
      pictureSize={40}
      subtitle={`${formatInteger(qty)} × ${formatKurus(unitPriceKurus)}`}
      trailing={
        <Typography variant="bodyStrong">
          {formatKurus(line.total_kurus)}
        </Typography>
      }
    />
  );
};

const renderLine = line => <SummaryLine line={line} />;

/** `notices`, the delivery address, one card per order, and the totals. */
const OrderSummary = ({ query, groups, notices, emptyState }) => {
  const { t } = useTranslation();
  const hasOrders = groups.length > 0;

  const header = (
    <>
      {notices}
      {hasOrders && (
        <>
          <AddressCard />
          <SectionHeading title={t('checkout.summary')} />
        </>
      )}
    </>
  );
  const footer = hasOrders && (
    <Column gap="md">
      <TotalsCard groups={groups} />
      {groups.length > 1 && (
        <Notice
          icon="package-variant-closed"
          message={t('checkout.severalOrders', { orderCount: groups.length })}
        />
      )}
      <Notice
        tone="success"
        icon="shield-lock"
        title={t('checkout.escrow.title')}
        message={t('checkout.escrow.message')}
      />
    </Column>
  );

  return (
    <SellerGroupList
      query={query}
      groups={groups}
      renderLine={renderLine}
      header={header}
      footer={footer}
      emptyState={emptyState}
    />
  );
};

export default OrderSummary;
