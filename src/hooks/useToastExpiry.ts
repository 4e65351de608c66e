import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectIsInForeground} from '../redux/slices/deviceSlice';
import {selectToast, toastExpired} from '../redux/slices/interfaceSlice';

const TOAST_DURATION_MS = 4000;

/** Ends the store's toast. One that is raised in the background waits for the user's return. */
export function useToastExpiry(): void {
  const dispatch = useAppDispatch();
  const visibleToast = useAppSelector(state =>
    selectIsInForeground(state) ? selectToast(state) : null,
  );

  useEffect(() => {
    if (!visibleToast) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => dispatch(toastExpired()),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dispatch, visibleToast]);
}
