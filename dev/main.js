import { createRoot } from 'react-dom/client';
import App from '../App';
import { PreviewTools } from './components/PreviewTools';
import { createDevApi } from './devApi';
import { createBrowserServices } from './services';
import { setThemeVariables } from './themeVariables';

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
