import { isValidRecord, settingsSchema } from '../../Storage/recordSchemas';
import { selectSettings } from '../selectors';
import { settingsChanged } from '../slices/recordsSlice';
import { createChangeThunk } from './changeThunk';

const NO_RATES = { lastRatesJson: null, ratesFetchedAt: null };

/** Typed rates convert into one home currency, so changing it clears them. */
export function mergeSettings(settings, changes) {
  const { homeCurrency = settings.homeCurrency } = changes;
  return {
    ...settings,
    ...(homeCurrency !== settings.homeCurrency && NO_RATES),
    ...changes,
  };
}

export function updateSettings(changes) {
  return createChangeThunk((state, { persistence }) => {
    const settings = mergeSettings(selectSettings(state), changes);
    return isValidRecord(settingsSchema, settings)
      ? persistence.commitAction(settingsChanged(settings))
      : { error: 'invalid_data' };
  });
}
