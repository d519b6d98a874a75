import { useRef } from 'react';

interface DeferredAction {
  deferAction: (action: () => void) => void;
  runDeferredAction: () => void;
}

/** Holds one action until an overlay has closed: pass `runDeferredAction` as its `onClosed`. */
export function useDeferredAction(): DeferredAction {
  const actionRef = useRef<(() => void) | null>(null);
  return {
    deferAction(action): void {
      actionRef.current = action;
    },
    runDeferredAction(): void {
      const action = actionRef.current;
      actionRef.current = null;
      action?.();
    },
  };
}
