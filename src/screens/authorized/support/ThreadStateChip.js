import { useTranslation } from 'react-i18next';
import StatusChip from '../../../components/view/StatusChip';
import { getThreadState, THREAD_STATE_TONES } from './threadDisplay';

const ThreadStateChip = ({ thread }) => {
  const { t } = useTranslation();
  const state = getThreadState(thread);
  return (
    <StatusChip
      label={t(`support.state.${state}`)}
      tone={THREAD_STATE_TONES[state]}
    />
  );
};

export default ThreadStateChip;
