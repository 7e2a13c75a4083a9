import { StyleSheet, View } from 'react-native';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';

/** The amount to pay beside its button. The button wraps below a long amount. */
const TotalFooter = ({ label, totalKurus, children }) => {
  const { formatKurus } = useFormatters();
  return (
    <Row gap="md" wrap>
      <View style={styles.amount}>
        <Typography variant="caption" color="foregroundMuted">
          {label}
        </Typography>
        <Typography variant="titleStrong">
          {totalKurus === null ? '—' : formatKurus(totalKurus)}
        </Typography>
      </View>
      <View style={styles.action}>{children}</View>
    </Row>
  );
};

const styles = StyleSheet.create({
  amount: { flexGrow: 1 },
  action: { flexGrow: 3, minWidth: 160 },
});

export default TotalFooter;
