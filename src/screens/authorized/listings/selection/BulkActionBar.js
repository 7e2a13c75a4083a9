import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../../../components/icons/Icon';
import Row from '../../../../components/view/Row';
import Touchable from '../../../../components/view/Touchable';
import Typography from '../../../../components/view/Typography';
import useIsOnline from '../../../../hooks/useIsOnline';
import { MIN_TOUCH_SIZE, spacing } from '../../../../styles/theme';

const ACTIONS = [
  { name: 'resume', icon: 'play-circle-outline' },
  { name: 'pause', icon: 'pause-circle-outline' },
  { name: 'changePrices', icon: 'percent-outline' },
  { name: 'delete', icon: 'trash-can-outline', color: 'statusError' },
];

const BulkActionBar = ({ disabled, onPress }) => {
  const { t } = useTranslation();
  const isDisabled = !useIsOnline() || disabled;

  return (
    <Row gap="xs" align="stretch">
      {ACTIONS.map(({ name, icon, color }) => (
        <Touchable
          key={name}
          disabled={isDisabled}
          onPress={() => onPress(name)}
          style={[styles.button, isDisabled && styles.disabled]}
        >
          <Icon name={icon} size={24} color={color} />
          <Typography variant="captionStrong" color={color} align="center">
            {t(`listings.actions.${name}`)}
          </Typography>
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: spacing.xs,
  },
  disabled: { opacity: 0.4 },
});

export default BulkActionBar;
