import { useDispatch, useSelector } from 'react-redux';
import { selectStorageNotice } from '../Redux/selectors';
import { storageNoticeDismissed } from '../Redux/slices/appStatusSlice';

export function useStorageNotice() {
  const dispatch = useDispatch();
  return {
    storageNotice: useSelector(selectStorageNotice),
    dismissStorageNotice: () => dispatch(storageNoticeDismissed()),
  };
}
