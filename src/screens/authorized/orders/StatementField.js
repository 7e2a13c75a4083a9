import FormTextField from '../../../components/form/FormTextField';

const MAX_STATEMENT_LENGTH = 2000;

/** A party's statement in a dispute. */
const StatementField = props => (
  <FormTextField
    multiline
    autoCapitalize="sentences"
    maxLength={MAX_STATEMENT_LENGTH}
    {...props}
  />
);

export default StatementField;
