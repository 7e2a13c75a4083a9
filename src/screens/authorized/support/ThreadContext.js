import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '../../../components/view/Column';
import ListRow from '../../../components/view/ListRow';
import Monogram from '../../../components/view/Monogram';
import { palette, spacing } from '../../../styles/theme';
import MemberStatusChip from '../staff/members/MemberStatusChip';
import OrderRow from './OrderRow';
import { getMemberName } from './threadDisplay';

/** The attached order and, for staff, the member. A row opens its screen if the audience has it. */
const ThreadContext = ({ thread: { member, order }, isStaffView }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!isStaffView && !order) {
    return null;
  }

  const createOpenHandler = (routeName, params) =>
    navigation.getState().routeNames.includes(routeName)
      ? () => navigation.navigate(routeName, params)
      : undefined;
  const isBuyer = order?.buyer_pharmacy_id === member.pharmacy?.id;

  return (
    <Column gap="sm" style={styles.context}>
      {isStaffView && (
        <ListRow
          leading={<Monogram name={getMemberName(member)} />}
          title={getMemberName(member)}
          subtitle={
            member.pharmacy && `${member.pharmacy.city} · ${member.email}`
          }
          trailing={<MemberStatusChip status={member.status} />}
          onPress={createOpenHandler('StaffMember', { memberId: member.id })}
        />
      )}
      {order && (
        <OrderRow
          order={order}
          description={
            isBuyer ? t('support.order.buying') : t('support.order.selling')
          }
          onPress={createOpenHandler('OrderDetail', { orderId: order.id })}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  context: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
});

export default ThreadContext;
