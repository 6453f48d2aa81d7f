import { useEffect, useState } from 'react';

export const PAUSE_IN_TYPING_MS = 200;

/** The value once it has stopped changing, so that a typed word costs one request. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_IN_TYPING_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
