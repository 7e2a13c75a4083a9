import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderDocumentsQuery } from '../../../api/orderDocuments';
import { useOrderQuery } from '../../../api/orders';
import Card from '../../../components/view/Card';
import QueryContent from '../../../components/view/QueryContent';
import ScreenLayout from '../../../components/view/ScreenLayout';
import { formatOrderNumber } from '../../../utils/text';
import OrderDocumentsCard from '../orderDocuments/OrderDocumentsCard';
import AcceptDisputeSheet from './AcceptDisputeSheet';
import CancelOrderSheet from './CancelOrderSheet';
import ConfirmReceiptSheet from './ConfirmReceiptSheet';
import CounterpartyCard from './CounterpartyCard';
import CreateShipmentSheet from './CreateShipmentSheet';
import DisputeCard from './DisputeCard';
import OrderActionBar, { listFooterActions } from './OrderActionBar';
import OrderAmountsCard from './OrderAmountsCard';
import OrderNotice from './OrderNotice';
import OrderStatusChip from './OrderStatusChip';
import OrderTimeline from './OrderTimeline';
import RatingCard from './RatingCard';
import ShipmentDetails from './ShipmentDetails';

const SHEETS_BY_ACTION = {
  ship: CreateShipmentSheet,
  cancel: CancelOrderSheet,
  confirm: ConfirmReceiptSheet,
  accept_dispute: AcceptDisputeSheet,
};
const SCREENS_BY_ACTION = {
  dispute: 'ReportProblem',
  answer_dispute: 'AnswerDispute',
};

const OrderDetail = ({ navigation, orderId }) => {
  const { t } = useTranslation();
  const query = useOrderQuery(orderId);
  const documentsQuery = useOrderDocumentsQuery(orderId);
  const order = query.data;
  const [sheetAction, setSheetAction] = useState(null);
  const ActionSheet = SHEETS_BY_ACTION[sheetAction];
  const footerActions = order ? listFooterActions(order) : [];

  const handleAction = action => {
    if (action === 'pay') {
      navigation.navigate('Checkout');
    } else if (action in SCREENS_BY_ACTION) {
      navigation.navigate(SCREENS_BY_ACTION[action], { orderId });
    } else {
      setSheetAction(action);
    }
  };

  return (
    <ScreenLayout
      title={t('orders.title', {
        number: order ? formatOrderNumber(order.number) : '',
      })}
      headerAction={order && <OrderStatusChip status={order.status} />}
      onRefresh={() => Promise.all([query.refetch(), documentsQuery.refetch()])}
      footer={
        footerActions.length > 0 && (
          <OrderActionBar actions={footerActions} onAction={handleAction} />
        )
      }
    >
      <QueryContent query={query}>
        {() => (
          <>
            <OrderNotice order={order} onAction={handleAction} />
            <RatingCard order={order} />
            {order.dispute && <DisputeCard order={order} />}
            <Card>
              <OrderTimeline order={order} />
              {order.shipment && <ShipmentDetails order={order} />}
            </Card>
            <OrderAmountsCard order={order} />
            <CounterpartyCard order={order} />
            <OrderDocumentsCard order={order} query={documentsQuery} />
          </>
        )}
      </QueryContent>
      {ActionSheet && (
        <ActionSheet order={order} onClose={() => setSheetAction(null)} />
      )}
    </ScreenLayout>
  );
};

// A notification can change `orderId` in place. The key discards the previous order's open sheet.
const OrderDetailScreen = ({ navigation, route: { params } }) => (
  <OrderDetail
    key={params.orderId}
    navigation={navigation}
    orderId={params.orderId}
  />
);

export default OrderDetailScreen;
