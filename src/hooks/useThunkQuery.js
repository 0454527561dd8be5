import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Dispatches `thunk(argument)`, and again when `argument` or `refreshKey` changes.
 * Returns `{ data, error, isLoading, retry }`. A superseded response is ignored,
 * and `data` keeps its last value while loading and after an error.
 */
export function useThunkQuery(thunk, argument, refreshKey) {
  const dispatch = useDispatch();
  const [retryCount, setRetryCount] = useState(0);
  const [response, setResponse] = useState({});
  const request = useMemo(
    () => ({ thunk, argument, refreshKey, retryCount }),
    [thunk, argument, refreshKey, retryCount],
  );

  useEffect(() => {
    let isSuperseded = false;
    dispatch(request.thunk(request.argument)).then(({ payload, error }) => {
      if (isSuperseded) return;
      setResponse(({ data }) => ({
        request,
        error,
        data: error ? data : payload,
      }));
    });
    return () => {
      isSuperseded = true;
    };
  }, [dispatch, request]);

  const isLoading = response.request !== request;
  return {
    data: response.data,
    error: isLoading ? undefined : response.error,
    isLoading,
    retry: () => setRetryCount(count => count + 1),
  };
}
