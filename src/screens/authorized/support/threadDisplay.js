export const THREAD_STATE_TONES = {
  waiting: 'warning',
  answered: 'success',
  closed: 'neutral',
};

/** Returns a key of THREAD_STATE_TONES, which is also the thread's queue in the staff inbox. */
export const getThreadState = thread => {
  if (thread.status === 'closed') {
    return 'closed';
  }
  return thread.waiting_since_at ? 'waiting' : 'answered';
};

/** A member has no pharmacy before applying. */
export const getMemberName = member =>
  member.pharmacy?.name ?? member.email ?? '—';
