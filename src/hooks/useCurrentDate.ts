import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** The time at which the screen last gained focus or the app last changed state. */
export function useCurrentDate(): Date {
  const [date, setDate] = useState(() => new Date());

  useFocusEffect(
    useCallback(() => {
      setDate(new Date());
      const subscription = AppState.addEventListener('change', () => setDate(new Date()));
      return () => subscription.remove();
    }, []),
  );

  return date;
}
