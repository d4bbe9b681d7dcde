import { useEffect, useState } from 'react';

export function useDebouncedValue<Value>(value: Value, delayMs = 150, initialValue = value): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
