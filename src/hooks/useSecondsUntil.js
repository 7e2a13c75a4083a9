import { useEffect, useReducer } from 'react';

/** Counts down to `deadline`, an ISO instant or a timestamp in milliseconds, and stops at 0. */
const useSecondsUntil = deadline => {
  const [, rerender] = useReducer(renderCount => renderCount + 1, 0);
  const seconds = Math.max(
    0,
    Math.ceil((new Date(deadline) - Date.now()) / 1000),
  );
  const isRunning = seconds > 0;

  useEffect(() => {
    const interval = isRunning ? setInterval(rerender, 1000) : undefined;
    return () => clearInterval(interval);
  }, [isRunning]);

  return seconds;
};

export default useSecondsUntil;
