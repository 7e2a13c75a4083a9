import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../../../components/icons/Icon';
import PackageIllustration from '../../../components/icons/PackageIllustration';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import Divider from '../../../components/view/Divider';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { formatOrderNumber } from '../../../utils/text';
import OrderStatusChip from './OrderStatusChip';
import useDeadlineText from './useDeadlineText';

const OrderSummaryCard = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatInteger, formatKurus } = useFormatters();
  const deadlineText = useDeadlineText(order.deadline);
  const { lines, counterparty } = order;
  const [{ product, product_name: productName }] = lines;
  const unitCount = formatInteger(
    lines.reduce((sum, line) => sum + line.qty, 0),
  );
  const deadlineColor =
    order.deadline?.kind === 'auto_cancel' ? 'statusError' : 'statusWarning';

  return (
    <Card
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Column>
        <Row wrap gap="xs" justify="space-between">
          <Typography variant="heading">
            {t('orders.title', { number: formatOrderNumber(order.number) })}
          </Typography>
          <OrderStatusChip status={order.status} />
        </Row>
        <Typography variant="caption" color="foregroundMuted" numberOfLines={2}>
          {counterparty.name} · {formatDate(order.created_at, 'dayAndYear')}
        </Typography>
      </Column>
      <Row gap="md">
        <PackageIllustration
          category={product.category}
          form={product.form}
          size={48}
        />
        <Column fill gap="xs">
          <Typography variant="bodyStrong" numberOfLines={2}>
            {productName}
          </Typography>
          <Row wrap justify="space-between">
            <Typography variant="caption" color="foregroundMuted">
              {lines.length > 1
                ? t('orders.list.linesAndUnits', {
                    lineCount: lines.length,
                    unitCount,
                  })
                : t('orders.units', { unitCount })}
            </Typography>
            <Typography variant="price">
              {formatKurus(
                order.side === 'selling'
                  ? order.goods_total_kurus
                  : order.total_kurus,
              )}
            </Typography>
          </Row>
        </Column>
      </Row>
      {deadlineText && (
        <>
          <Divider />
          <Row gap="xs">
            <Icon name="clock-outline" size={16} color={deadlineColor} />
            <Column fill>
              <Typography variant="captionStrong" color={deadlineColor}>
                {deadlineText}
              </Typography>
            </Column>
          </Row>
        </>
      )}
    </Card>
  );
};

export default memo(OrderSummaryCard);
