import { useSelector } from 'react-redux';
import { selectIsOnline, selectServices } from '../Redux/selectors';
import { getMostUrgentAlert } from '../Utils/statusAlert';
import { useToday } from './useToday';

export function useStatusAlert() {
  const isOnline = useSelector(selectIsOnline);
  const services = useSelector(selectServices);
  const today = useToday();
  return getMostUrgentAlert({ isOnline, services, today, now: new Date() });
}
