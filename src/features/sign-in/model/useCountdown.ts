import {useEffect, useState} from 'react';

/** Seconds left of `durationSeconds`. It keeps counting while the app is in the background. */
export function useCountdown(durationSeconds: number): number {
  const [secondsLeft, setSecondsLeft] = useState(durationSeconds);

  useEffect(() => {
    const endTimeMs = Date.now() + durationSeconds * 1000;
    const timer = setInterval(
      () =>
        setSecondsLeft(
          Math.max(0, Math.round((endTimeMs - Date.now()) / 1000)),
        ),
      1000,
    );
    return () => clearInterval(timer);
  }, [durationSeconds]);

  return secondsLeft;
}
