import { useRef, useState } from 'react';

import { showErrorToast } from '../../stores/toastStore';

export type AsyncHandler = () => unknown;

/** Wraps `handler` so that it cannot run twice at once, and so that its failure is shown. */
export function useAsyncHandler(
  handler: AsyncHandler | undefined,
): [run: () => void, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second press through before the next render.
  const isRunningRef = useRef(false);

  function runHandler(): void {
    if (isRunningRef.current) return;
    const result = handler?.();
    if (!(result instanceof Promise)) return;
    isRunningRef.current = true;
    setIsRunning(true);
    result.catch(showErrorToast).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return [runHandler, isRunning];
}
