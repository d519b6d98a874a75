import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

interface Countdown {
  remainingSeconds: number;
  startCountdown: (seconds: number) => void;
}

interface CountdownState {
  deadlineMs: number;
  remainingSeconds: number;
}

function createState(seconds: number): CountdownState {
  return { deadlineMs: Date.now() + seconds * SECOND_MS, remainingSeconds: seconds };
}

/** Counts down against the clock, because timers pause while the app is in the background. */
export function useCountdown(initialSeconds = 0): Countdown {
  const [{ deadlineMs, remainingSeconds }, setState] = useState(() => createState(initialSeconds));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.ceil((deadlineMs - Date.now()) / SECOND_MS));
      setState({ deadlineMs, remainingSeconds: seconds });
    }, SECOND_MS);
    return (): void => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  return { remainingSeconds, startCountdown: (seconds) => setState(createState(seconds)) };
}

/** `0:09`, `15:00` */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
