import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Icon from '../../../../components/icons/Icon';
import Column from '../../../../components/view/Column';
import Row from '../../../../components/view/Row';
import Touchable from '../../../../components/view/Touchable';
import Typography from '../../../../components/view/Typography';
import { MIN_TOUCH_SIZE, tones } from '../../../../styles/theme';

const ICONS = {
  success: 'check-circle',
  warning: 'alert-circle',
  error: 'close-circle',
};

/** The result of an automatic check. With `lookupText`, it opens the members who share that value. */
const FlagRow = ({ tone, message, lookupText }) => {
  const navigation = useNavigation();
  const row = (
    <Row>
      <Icon name={ICONS[tone]} size={18} color={tones[tone].color} />
      <Column fill>
        <Typography>{message}</Typography>
      </Column>
      {lookupText && <Icon name="chevron-right" color="accentForeground" />}
    </Row>
  );

  return lookupText ? (
    <Touchable
      style={styles.link}
      onPress={() => navigation.push('StaffLookup', { query: lookupText })}
    >
      {row}
    </Touchable>
  ) : (
    row
  );
};

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

export default FlagRow;
