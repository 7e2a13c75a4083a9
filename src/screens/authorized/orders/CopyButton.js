import { StyleSheet } from 'react-native';
import IconButton from '../../../components/view/IconButton';
import { showSuccessToast } from '../../../components/view/ToastHost';
import { useDeviceAdapters } from '../../../device/DeviceAdaptersContext';
import { spacing } from '../../../styles/theme';

const CopyButton = ({ text, label, copiedMessage }) => {
  const { clipboard } = useDeviceAdapters();

  const handlePress = () => {
    clipboard.setText(text);
    showSuccessToast(copiedMessage);
  };

  return (
    <IconButton
      icon="content-copy"
      size={22}
      color="accentForeground"
      label={label}
      onPress={handlePress}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  // Aligns the glyph, and not its touch target, with the card's content.
  button: { marginRight: -spacing.md },
});

export default CopyButton;
