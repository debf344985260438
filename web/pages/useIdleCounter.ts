import { startTransition, useEffect, useRef, useState } from 'react';

const STEP_INTERVAL_MS = 100;
const TYPING_PAUSE_MS = 1000;

/** Counts up to `maxCount`, one render at a time, and waits while the user types. */
export function useIdleCounter(maxCount: number): number {
  const [count, setCount] = useState(0);
  const inputTimeRef = useRef(0);

  useEffect(() => {
    function recordInputTime(): void {
      inputTimeRef.current = performance.now();
    }
    // The first keystroke often follows hydration at once.
    recordInputTime();
    addEventListener('input', recordInputTime);
    return () => removeEventListener('input', recordInputTime);
  }, []);

  useEffect(() => {
    if (count < maxCount) {
      const timer = setInterval(() => {
        if (performance.now() - inputTimeRef.current > TYPING_PAUSE_MS) {
          clearInterval(timer);
          startTransition(() => setCount(count + 1));
        }
      }, STEP_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [count, maxCount]);

  return count;
}
