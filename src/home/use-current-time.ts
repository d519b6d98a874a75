import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** Returns the time at which the screen was last focused or the app last changed state. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setNow(new Date());
      updateTime();
      return focusManager.subscribe(updateTime);
    }, []),
  );
  return now;
}
