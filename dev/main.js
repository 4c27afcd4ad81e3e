import { createRoot } from 'react-dom/client';
import App from '../App';
import { PreviewTools } from './components/PreviewTools';
import { createDevApi } from './devApi';
import { createBrowserServices } from './services';
import { setThemeVariables } from './themeVariables';

// react-native-web extends its lists in idle callbacks, which Chromium can
// withhold indefinitely after a wheel event unless they have a timeout.
const IDLE_TIMEOUT_MS = 100;
const { requestIdleCallback } = window;
window.requestIdleCallback &&= (callback, options) =>
  requestIdleCallback(callback, { timeout: IDLE_TIMEOUT_MS, ...options });

// A phone has no caret outside a focused field. Chromium keeps one, and searches
// the document for its position after each layout once its field is removed.
document.addEventListener('focusout', ({ target }) => {
  if (target !== document.activeElement) {
    document.getSelection().removeAllRanges();
  }
});

const services = createBrowserServices();
let appRoot;

function mountApp() {
  appRoot = createRoot(document.getElementById('app'));
  appRoot.render(<App services={services} />);
}

function unmountApp() {
  appRoot.unmount();
}

window.lendtagDev = createDevApi({ services, mountApp, unmountApp });

setThemeVariables();
mountApp();
createRoot(document.getElementById('preview-tools')).render(
  <PreviewTools devApi={window.lendtagDev} services={services} />,
);
