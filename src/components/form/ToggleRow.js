import { Switch } from 'react-native';
import { palette } from '../../styles/theme';
import ListRow from '../view/ListRow';

const TRACK_COLORS = { false: palette.outline, true: palette.accent };
const DISABLED_TRACK_COLORS = {
  false: palette.divider,
  true: palette.accentSoft,
};

const ToggleRow = ({ label, description, value, onChange, disabled }) => (
  <ListRow
    title={label}
    subtitle={description}
    trailing={
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={disabled ? DISABLED_TRACK_COLORS : TRACK_COLORS}
        thumbColor={palette.surface}
        activeThumbColor={palette.surface}
      />
    }
  />
);

export default ToggleRow;
