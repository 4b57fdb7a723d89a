import { PROVIDERS } from '../Constants/providers';

const PRESETS = PROVIDERS.flatMap(({ presets }) => presets);

export function findProvider(providerId) {
  return PROVIDERS.find(({ id }) => id === providerId);
}

export function findPreset(presetId) {
  return PRESETS.find(({ id }) => id === presetId);
}
