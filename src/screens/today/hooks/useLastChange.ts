import {useState} from 'react';

/** Returns the signed size of the last change of `value`, or 0 before the first change. */
export function useLastChange(value: number): number {
  const [last, setLast] = useState({value, change: 0});
  if (value !== last.value) {
    setLast({value, change: value - last.value});
  }
  return last.change;
}
