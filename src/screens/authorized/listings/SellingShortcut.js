import { StyleSheet } from 'react-native';
import Icon from '../../../components/icons/Icon';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import Typography from '../../../components/view/Typography';
import { MIN_TOUCH_SIZE } from '../../../styles/theme';

/** A way to add listings. Shortcuts share a Row's width. */
const SellingShortcut = ({ icon, label, onPress }) => (
  <Card gap="sm" padding="md" onPress={onPress} style={styles.shortcut}>
    <Icon name={icon} size={22} color="accentForeground" />
    <Column fill>
      <Typography variant="bodyStrong">{label}</Typography>
    </Column>
  </Card>
);

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
});

export default SellingShortcut;
