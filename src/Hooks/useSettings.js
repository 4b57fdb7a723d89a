import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings } from '../Redux/selectors';
import { updateSettings } from '../Redux/thunks/settingsThunks';

export function useSettings() {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const saveSettings = useCallback(
    changes => dispatch(updateSettings(changes)),
    [dispatch],
  );
  return { settings, saveSettings };
}
