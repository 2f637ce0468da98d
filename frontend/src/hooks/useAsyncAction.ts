import { useRef, useState } from 'react';

import { getErrorText, type ErrorTexts } from '../constants/errorTexts';

interface AsyncAction {
  isPending: boolean;
  /** The user text for the last failure. The next run clears it. */
  errorText: string | null;
  /** Resolves to whether `action` succeeded. A call during a run, such as a double tap, is ignored. */
  runAction(action: () => Promise<unknown>): Promise<boolean>;
}

export function useAsyncAction(featureTexts?: ErrorTexts): AsyncAction {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function runAction(action: () => Promise<unknown>): Promise<boolean> {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    setIsPending(true);
    setErrorText(null);
    try {
      await action();
      return true;
    } catch (error) {
      setErrorText(getErrorText(error, featureTexts));
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { isPending, errorText, runAction };
}
