import {useState} from 'react';
import {useSelector} from 'react-redux';

/**
 * Like `useSelector`, but keeps the last result once `selector` returns nothing.
 * A screen stays mounted during its closing transition, after its data has left the store.
 */
export function useRetainedSelector(selector) {
  const value = useSelector(selector);
  const [retainedValue, setRetainedValue] = useState(value);
  if (value && value !== retainedValue) {
    setRetainedValue(value);
  }
  return value ?? retainedValue;
}
