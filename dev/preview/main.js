import { createRoot } from 'react-dom/client';
import App from '../../App';
import Panel from './Panel';
import { createPreviewDependencies } from './previewDependencies';
import { loadPreviewState, persistPreviewState } from './previewState';
import { pullToRefresh } from './reactTree';
import { emulateTextScale } from './textScale';

// The phone, the panel and the gaps around them.
const MIN_FRAMED_WIDTH = 890;

async function startApp() {
  const parameters = new URLSearchParams(window.location.search);
  const isFramed =
    parameters.get('frame') !== 'none' && window.innerWidth >= MIN_FRAMED_WIDTH;
  const locale = parameters.get('locale') ?? navigator.language;

  const state = await loadPreviewState();
  const dependencies = await createPreviewDependencies(state, {
    isFramed,
    locale,
  });
  persistPreviewState(state, dependencies);
  await Promise.all([...document.fonts].map(font => font.load()));

  if (parameters.has('textScale')) {
    emulateTextScale(Number(parameters.get('textScale')));
  }
  if (isFramed) {
    // The body is the phone's screen, so the panel is its sibling.
    const panelContainer = document.createElement('div');
    document.documentElement.classList.add('framed');
    document.documentElement.append(panelContainer);
    createRoot(panelContainer).render(
      <Panel state={state} dependencies={dependencies} />,
    );
  }

  // For browser tests and screenshot steps.
  window.preview = { dependencies, pullToRefresh };
  createRoot(document.getElementById('root')).render(
    <App dependencies={dependencies} />,
  );
}

startApp();
