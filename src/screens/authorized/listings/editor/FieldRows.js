import { get, useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import FieldMessage from '../../../../components/form/FieldMessage';
import Column from '../../../../components/view/Column';
import IconButton from '../../../../components/view/IconButton';
import LinkButton from '../../../../components/view/LinkButton';
import Row from '../../../../components/view/Row';
import { spacing } from '../../../../styles/theme';

/** One to `maxCount` rows of fields. Below each is its first error, or else `getHint(index)`. */
const FieldRows = ({
  control,
  name,
  maxCount,
  emptyRow,
  addLabel,
  getRemoveLabel,
  getHint,
  renderFields,
}) => {
  const { fields, append, remove } = useFieldArray({ control, name });
  const { errors } = useFormState({ control, name });

  const findError = index =>
    Object.keys(emptyRow)
      .map(key => get(errors, `${name}.${index}.${key}.message`))
      .find(Boolean);

  return (
    <Column gap="sm">
      {fields.map((field, index) => (
        <Column key={field.id} gap="xs">
          <Row align="flex-start">
            {renderFields(index)}
            {fields.length > 1 && (
              <IconButton
                icon="close"
                size={22}
                color="foregroundMuted"
                label={getRemoveLabel(index)}
                onPress={() => remove(index)}
                style={styles.removeButton}
              />
            )}
          </Row>
          <FieldMessage error={findError(index)} hint={getHint?.(index)} />
        </Column>
      ))}
      {fields.length < maxCount && (
        <LinkButton
          icon="plus"
          label={addLabel}
          onPress={() => append(emptyRow)}
          style={styles.addButton}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  removeButton: {
    marginTop: spacing.md,
    marginLeft: -spacing.sm,
    marginRight: -spacing.md,
  },
  addButton: { alignSelf: 'flex-start' },
});

export default FieldRows;
