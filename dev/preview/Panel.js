import { useEffect, useReducer, useState } from 'react';
import { BILLING_STATES, PURCHASE_OUTCOMES } from '../fakes/billing';
import { PERMISSIONS } from '../fakes/notifications';
import { READ_METHODS, WRITE_METHODS } from '../fakes/storage';
import { MOCK_URLS } from '../mockProviders/mockUrls';
import { SCENARIO_NAMES } from '../scenarios';
import { TEST_API_KEYS } from '../testApiKeys';
import { pullToRefresh } from './reactTree';

const POLL_INTERVAL_MS = 500;
const FAILING_METHODS = {
  working: [],
  'reads fail': READ_METHODS,
  'writes fail': WRITE_METHODS,
};

function Select({ label, value, options, onChange }) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function CopyList({ title, values }) {
  return (
    <section>
      <h2>{title}</h2>
      {Object.entries(values).map(([name, value]) => (
        <button
          key={name}
          className="copy"
          onClick={() => navigator.clipboard.writeText(value)}
        >
          {name} <code>{value}</code>
        </button>
      ))}
    </section>
  );
}

function openScenario(name) {
  const url = new URL(window.location.href);
  url.searchParams.set('scenario', name);
  window.location.assign(url);
}

export default function Panel({ state, dependencies }) {
  const { billing, networkStatus, notifications, storage } = dependencies;
  const [storageMode, setStorageMode] = useState(
    state.failingStorageMethods ? 'reads fail' : 'working',
  );
  const [, rerender] = useReducer(count => count + 1, 0);

  // The app changes the fakes too, through a purchase or a permission prompt.
  useEffect(() => {
    const timer = setInterval(rerender, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function changeStorageMode(mode) {
    storage.clearFailures();
    storage.failOn(...FAILING_METHODS[mode]);
    setStorageMode(mode);
  }

  return (
    <aside className="panel" onChange={rerender}>
      <h1>Meterdeck preview</h1>
      <p>Every request goes to a local mock server.</p>
      <Select
        label="Scenario"
        value={state.scenarioName}
        options={SCENARIO_NAMES}
        onChange={openScenario}
      />
      <Select
        label="Subscription"
        value={billing.getScript().state}
        options={BILLING_STATES}
        onChange={billing.changeState}
      />
      <Select
        label="Next purchase"
        value={billing.getScript().purchaseOutcome}
        options={PURCHASE_OUTCOMES}
        onChange={purchaseOutcome => billing.configure({ purchaseOutcome })}
      />
      <Select
        label="Network"
        value={networkStatus.isOnline() ? 'online' : 'offline'}
        options={['online', 'offline']}
        onChange={value => networkStatus.setOnline(value === 'online')}
      />
      <Select
        label="Notifications"
        value={notifications.getScriptedPermission()}
        options={PERMISSIONS}
        onChange={notifications.setPermission}
      />
      <Select
        label="Storage"
        value={storageMode}
        options={Object.keys(FAILING_METHODS)}
        onChange={changeStorageMode}
      />
      <button className="refresh" onClick={pullToRefresh}>
        Pull to refresh
      </button>
      <CopyList title="Test keys (click to copy)" values={TEST_API_KEYS} />
      <CopyList title="Relay URLs (click to copy)" values={MOCK_URLS} />
    </aside>
  );
}
