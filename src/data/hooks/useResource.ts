import {useCallback, useEffect, useState} from 'react';

type ResourceState<Value> =
  | {status: 'ready'; value: Value}
  | {status: 'loading' | 'unavailable'; value: null};

export type Resource<Value> = ResourceState<Value> & {reload(): void};

type ValueLoader<Value> = () => Promise<Value | null>;

/** Calls `loadValue` whenever it changes. A rejection or null is `unavailable`. */
export function useResource<Value>(
  loadValue: ValueLoader<Value>,
): Resource<Value> {
  const [result, setResult] = useState<{
    loadValue: ValueLoader<Value>;
    value: Value | null;
  } | null>(null);
  const isLoading = result?.loadValue !== loadValue;
  const reload = useCallback(() => setResult(null), []);

  useEffect(() => {
    let isCurrent = true;
    if (isLoading) {
      loadValue()
        .catch(() => null)
        .then(value => isCurrent && setResult({loadValue, value}));
    }
    return () => {
      isCurrent = false;
    };
  }, [isLoading, loadValue]);

  if (isLoading) {
    return {status: 'loading', value: null, reload};
  }
  return result.value === null
    ? {status: 'unavailable', value: null, reload}
    : {status: 'ready', value: result.value, reload};
}
