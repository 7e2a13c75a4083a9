import Icon from '../icons/Icon';
import ListRow from '../view/ListRow';

const ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
};

/** `role` is "radio" or "checkbox". */
const ChoiceRow = ({
  label,
  description,
  isSelected,
  role = 'radio',
  trailing = null,
  ...rowProps
}) => (
  <ListRow
    role={role}
    aria-checked={isSelected}
    title={label}
    subtitle={description}
    leading={
      <Icon
        name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
        size={22}
        color={isSelected ? 'accentForeground' : 'foregroundMuted'}
      />
    }
    trailing={trailing}
    {...rowProps}
  />
);

export default ChoiceRow;
