import { useSelector } from 'react-redux';
import { selectIsOnline } from '../Redux/selectors';

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
