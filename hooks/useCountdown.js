import { useEffect, useState } from 'react';

/** Returns `[secondsLeft, startCountdown]`. It follows the clock, so it stays right while the app is in the background. */
export function useCountdown(initialSeconds = 0) {
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * 1000);
  const [secondsLeft, setSecondsLeft] = useState(initialSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setSecondsLeft(Math.max(0, Math.ceil((deadline - Date.now()) / 1000))), 250);
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  function startCountdown(seconds) {
    setDeadline(Date.now() + seconds * 1000);
    setSecondsLeft(seconds);
  }

  return [secondsLeft, startCountdown];
}
