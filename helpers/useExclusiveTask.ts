import {useCallback, useRef, useState} from 'react';

/** `runTask` ignores calls while a task is pending, so a double tap acts once. */
export const useExclusiveTask = () => {
  const isLocked = useRef(false);
  const [isPending, setIsPending] = useState(false);

  const runTask = useCallback(async (task: () => Promise<unknown>) => {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsPending(true);
    try {
      await task();
    } finally {
      isLocked.current = false;
      setIsPending(false);
    }
  }, []);

  return {isPending, runTask};
};
