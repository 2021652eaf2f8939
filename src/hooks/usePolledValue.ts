import { useEffect, useEffectEvent, useState } from 'react';

/** The latest result of `readValue`, read on mount and every `intervalMs`. A failed read is skipped. */
export function usePolledValue<Value>(
  readValue: () => Value | Promise<Value>,
  intervalMs: number,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  const readLatest = useEffectEvent(async () => readValue());
  useEffect(() => {
    const poll = (): void => void readLatest().then(setValue, () => undefined);
    poll();
    const timer = setInterval(poll, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return value;
}
