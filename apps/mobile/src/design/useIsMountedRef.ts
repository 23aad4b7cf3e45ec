import { useEffect, useRef, type RefObject } from 'react';

/** Tells an asynchronous handler whether its component can still show the result. */
export function useIsMountedRef(): RefObject<boolean> {
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return isMounted;
}
