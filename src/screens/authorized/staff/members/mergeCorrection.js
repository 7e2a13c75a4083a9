// The parts of an address are valid only together.
const FIELD_GROUPS = [
  ['name'],
  ['phone'],
  ['city', 'district', 'address'],
  ['reason'],
];

/**
 * Merges the form's `typedValues`, which started from `baseValues`, with the server's
 * `currentValues`. A group of fields that changed on the server takes the server's values.
 */
const mergeCorrection = (baseValues, typedValues, currentValues) =>
  Object.fromEntries(
    FIELD_GROUPS.flatMap(names => {
      const hasChanged = names.some(
        name => currentValues[name] !== baseValues[name],
      );
      const values = hasChanged ? currentValues : typedValues;
      return names.map(name => [name, values[name]]);
    }),
  );

export default mergeCorrection;
