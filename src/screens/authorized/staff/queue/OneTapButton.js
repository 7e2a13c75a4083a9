import { useEffect, useState } from 'react';
import ActionButton from '../../../../components/view/ActionButton';

const ACTIVATION_DELAY_MS = 400;

/**
 * A decision without a confirmation sheet. It is disabled for a moment after mounting: the next
 * item expands in the position of the decided one, where a double tap would decide it unseen.
 */
const OneTapButton = ({ disabled, ...buttonProps }) => {
  const [isActivated, setIsActivated] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsActivated(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <ActionButton
      requiresNetwork
      disabled={disabled || !isActivated}
      {...buttonProps}
    />
  );
};

export default OneTapButton;
