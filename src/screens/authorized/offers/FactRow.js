import { StyleSheet, View } from 'react-native';
import LabeledValue from '../../../components/view/LabeledValue';
import Row from '../../../components/view/Row';

/** Three columns of LabeledValue props. A column that does not fit wraps whole. */
const FactRow = ({ facts }) => (
  <Row wrap gap="md" align="flex-start">
    {facts.map(fact => (
      <View key={fact.label} style={styles.fact}>
        <LabeledValue fill={false} {...fact} />
      </View>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  fact: { flexGrow: 1, flexShrink: 1, minWidth: '27%' },
});

export default FactRow;
