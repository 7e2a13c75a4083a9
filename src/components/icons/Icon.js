import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { palette } from '../../styles/theme';

/** A decorative glyph. `color` is a key of `palette`. */
const Icon = ({ name, size = 20, color = 'foreground' }) => (
  <MaterialDesignIcons
    name={name}
    size={size}
    color={palette[color]}
    aria-hidden
  />
);

export default Icon;
