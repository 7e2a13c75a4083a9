import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import Column from '../../../components/view/Column';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { palette, radius, spacing } from '../../../styles/theme';
import { listTimelineSteps } from './timelineSteps';

const MARKER_SIZE = 24;

const CURRENT_STEP_ICONS = {
  awaiting_payment: 'timer-sand',
  paid: 'credit-card-check',
  shipped: 'truck',
  delivered: 'package-variant',
};
const EXCEPTION_MARKERS = {
  disputed: { icon: 'exclamation-thick', background: 'statusError' },
  cancelled: { icon: 'close', background: 'foregroundMuted' },
  refunded: { icon: 'arrow-u-left-top', background: 'foregroundMuted' },
};

const getMarker = ({ status, state }) => {
  if (state === 'upcoming') {
    return { background: 'outline' };
  }
  if (status in EXCEPTION_MARKERS) {
    return EXCEPTION_MARKERS[status];
  }
  return state === 'current'
    ? {
        icon: CURRENT_STEP_ICONS[status],
        iconColor: 'foreground',
        background: 'accent',
      }
    : { icon: 'check', background: 'statusSuccess' };
};

const TimelineStep = ({ step, isLast }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { icon, iconColor = 'foregroundInverse', background } = getMarker(step);
  const label = t(`orders.steps.${step.name}`);
  const isUpcoming = step.state === 'upcoming';

  return (
    <Row gap="md" align="stretch" role="listitem">
      <Column align="center">
        <View style={[styles.marker, { backgroundColor: palette[background] }]}>
          {icon && <Icon name={icon} size={15} color={iconColor} />}
        </View>
        {!isLast && (
          <View
            style={[
              styles.connector,
              step.state === 'done' && styles.doneConnector,
            ]}
          />
        )}
      </Column>
      <Column fill style={[styles.label, !isLast && styles.spacedLabel]}>
        <Typography
          variant="bodyStrong"
          color={isUpcoming ? 'foregroundMuted' : 'foreground'}
          aria-label={
            isUpcoming ? t('orders.upcomingStep', { label }) : undefined
          }
        >
          {label}
        </Typography>
      </Column>
      {!isUpcoming && (
        <Typography
          variant="caption"
          color="foregroundMuted"
          style={styles.time}
        >
          {formatDate(step.createdAt, 'dayAndTime')}
        </Typography>
      )}
    </Row>
  );
};

const OrderTimeline = ({ order }) => (
  <View role="list">
    {listTimelineSteps(order).map((step, index, steps) => (
      <TimelineStep
        key={step.name}
        step={step}
        isLast={index === steps.length - 1}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  connector: { flex: 1, width: 2, backgroundColor: palette.outline },
  doneConnector: { backgroundColor: palette.statusSuccess },
  label: { paddingTop: 2 },
  spacedLabel: { paddingBottom: spacing.lg + 2 },
  time: { paddingTop: spacing.xs },
});

export default OrderTimeline;
