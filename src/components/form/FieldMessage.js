import Typography from '../view/Typography';

const FieldMessage = ({ error, hint }) => {
  if (error) {
    return (
      <Typography role="alert" variant="caption" color="statusError">
        {error}
      </Typography>
    );
  }
  return hint ? (
    <Typography variant="caption" color="foregroundMuted">
      {hint}
    </Typography>
  ) : null;
};

export default FieldMessage;
