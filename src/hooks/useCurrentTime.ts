import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the time, updated at the start of each minute and on return to the foreground. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = (): void => setNow(new Date());
    const timer = setTimeout(
      updateTime,
      millisecondsInMinute - (now.getTime() % millisecondsInMinute),
    );
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);

  return now;
}
