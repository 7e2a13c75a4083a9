import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/theme';
import Column from './Column';
import Row from './Row';
import Typography from './Typography';

/** Forms mark their sections with `hasMarker`. `action` is a LinkButton. */
const SectionHeading = ({ title, hasMarker, action }) => (
  <Row>
    {hasMarker && <View style={styles.marker} />}
    <Column fill>
      <Typography variant="heading" role="heading">
        {title}
      </Typography>
    </Column>
    {action}
  </Row>
);

const styles = StyleSheet.create({
  marker: { width: 4, height: 20, backgroundColor: palette.accent },
});

export default SectionHeading;
