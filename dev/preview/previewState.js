import { loadScenario } from '../scenarios';
import { buildStoredData } from '../scenarios/builders';

const STATE_KEY = 'previewState';

// These apply once and leave the URL, so that a reload keeps later changes.
const ONE_TIME_PARAMETERS = [
  'scenario',
  'settings',
  'billing',
  'purchase',
  'store',
  'offline',
  'permission',
];

async function createSeededState(scenarioName, settingsJson) {
  const scenario = await loadScenario(scenarioName);
  const settings = { ...scenario.settings, ...JSON.parse(settingsJson) };

  return {
    scenarioName,
    hasFixedRates: scenario.hasFixedRates,
    billingScript: { state: scenario.billingState ?? 'none' },
    isOnline: true,
    permission: 'undetermined',
    failingStorageMethods: scenario.failingStorageMethods,
    seed: buildStoredData({ ...scenario, settings }),
  };
}

function applyParameters(state, { billing, purchase, store, ...parameters }) {
  return {
    ...state,
    billingScript: {
      ...state.billingScript,
      ...(billing && { state: billing }),
      ...(purchase && { purchaseOutcome: purchase }),
      ...(store && {
        isReachable: store !== 'unreachable',
        offerDelayMs: store === 'slow' ? 60000 : 0,
      }),
    },
    ...(parameters.offline && { isOnline: parameters.offline === '0' }),
    ...(parameters.permission && { permission: parameters.permission }),
  };
}

/** The simulated phone's state: saved or seeded, then the URL's overrides. */
export async function loadPreviewState() {
  const url = new URL(window.location.href);
  const parameters = Object.fromEntries(url.searchParams);
  ONE_TIME_PARAMETERS.forEach(name => url.searchParams.delete(name));
  window.history.replaceState(null, '', url);

  const savedState = JSON.parse(localStorage.getItem(STATE_KEY));
  const state =
    savedState && !parameters.scenario && !parameters.settings
      ? savedState
      : await createSeededState(
          parameters.scenario ?? 'populated',
          parameters.settings ?? '{}',
        );
  return applyParameters(state, parameters);
}

/** Saves the fakes' scripted state now and whenever the page is left. */
export function persistPreviewState(state, dependencies) {
  const { billing, networkStatus, notifications } = dependencies;

  function saveState() {
    const savedState = {
      scenarioName: state.scenarioName,
      hasFixedRates: state.hasFixedRates,
      billingScript: billing.getScript(),
      isOnline: networkStatus.isOnline(),
      permission: notifications.getScriptedPermission(),
    };
    localStorage.setItem(STATE_KEY, JSON.stringify(savedState));
  }

  saveState();
  window.addEventListener('pagehide', saveState);
}
