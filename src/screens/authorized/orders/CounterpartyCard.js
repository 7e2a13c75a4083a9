import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/view/Card';
import Divider from '../../../components/view/Divider';
import LabeledValue from '../../../components/view/LabeledValue';
import LinkButton from '../../../components/view/LinkButton';
import ListRow from '../../../components/view/ListRow';
import Monogram from '../../../components/view/Monogram';
import Row from '../../../components/view/Row';
import SectionHeading from '../../../components/view/SectionHeading';
import CopyButton from './CopyButton';

const formatAddress = ({ address, district, city }) =>
  `${address}, ${district}, ${city}`;

const InvoiceDetails = ({ details }) => {
  const { t } = useTranslation();
  const text = [details.name, details.tax_no, formatAddress(details)].join(
    '\n',
  );

  return (
    <>
      <SectionHeading
        title={t('orders.invoice.title')}
        action={
          <CopyButton
            text={text}
            label={t('orders.invoice.copy')}
            copiedMessage={t('orders.invoice.copied')}
          />
        }
      />
      <Row align="flex-start">
        <LabeledValue label={t('orders.invoice.name')} value={details.name} />
        <LabeledValue
          label={t('orders.invoice.taxNumber')}
          value={details.tax_no}
        />
      </Row>
      <LabeledValue
        fill={false}
        label={t('orders.invoice.address')}
        value={formatAddress(details)}
      />
    </>
  );
};

const CounterpartyCard = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counterparty, buyer_invoice_details: invoiceDetails } = order;
  return (
    <Card>
      <ListRow
        title={counterparty.name}
        subtitle={`${counterparty.district}, ${counterparty.city}`}
        leading={<Monogram name={counterparty.name} />}
        trailing={
          <LinkButton
            label={t('orders.getSupport')}
            onPress={() =>
              navigation.navigate('NewThread', { orderId: order.id })
            }
          />
        }
      />
      <Divider />
      {invoiceDetails ? (
        <InvoiceDetails details={invoiceDetails} />
      ) : (
        <LabeledValue
          fill={false}
          variant="body"
          label={t('orders.deliveryAddress')}
          value={formatAddress(order.buyer_address)}
        />
      )}
    </Card>
  );
};

export default CounterpartyCard;
