import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FilterChip from '../../../components/view/FilterChip';
import HorizontalScroller from '../../../components/view/HorizontalScroller';
import useReducedMotion from '../../../hooks/useReducedMotion';
import { palette, spacing } from '../../../styles/theme';
import { ORDER_STATUSES } from './OrderStatusChip';

// A seller sees an order only once it is paid.
const STATUSES_BY_SIDE = {
  buying: ORDER_STATUSES,
  selling: ORDER_STATUSES.filter(status => status !== 'awaiting_payment'),
};
const SELECTED_CHIP_INSET = 96;

/** `value` is a status, or undefined for all. Scrolls to it, since other screens also set it. */
const OrderStatusFilter = ({ side, value, onChange }) => {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollerRef = useRef(null);
  const [offsetsByStatus, setOffsetsByStatus] = useState({});
  const selectedOffset = offsetsByStatus[value] ?? 0;

  useEffect(() => {
    scrollerRef.current.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET),
      animated: !isMotionReduced,
    });
  }, [selectedOffset, isMotionReduced]);

  const storeOffset = (status, { x }) =>
    setOffsetsByStatus(offsets => ({ ...offsets, [status]: x }));

  return (
    <View style={styles.bar}>
      <HorizontalScroller ref={scrollerRef}>
        <FilterChip
          role="radio"
          label={t('orders.list.all')}
          isSelected={!value}
          onPress={() => onChange(undefined)}
        />
        {STATUSES_BY_SIDE[side].map(status => (
          <FilterChip
            key={status}
            role="radio"
            label={t(`orders.status.${status}`)}
            isSelected={status === value}
            onPress={() => onChange(status)}
            onLayout={event => storeOffset(status, event.nativeEvent.layout)}
          />
        ))}
      </HorizontalScroller>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: palette.surface,
  },
});

export default OrderStatusFilter;
