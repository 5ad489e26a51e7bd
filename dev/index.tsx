import {createRoot} from 'react-dom/client';

import {App} from '../App';
import {createBrowserServices} from './browser/createBrowserServices';
import {createServiceOverrides} from './browser/createServiceOverrides';
import {loadFonts} from './browser/loadFonts';
import {parsePreviewOptions} from './browser/previewOptions';
import {seedEmptyStorage} from './browser/seedEmptyStorage';

async function startPreview(root: Element): Promise<void> {
  const options = parsePreviewOptions(window.location.search);
  const browserServices = createBrowserServices();
  await Promise.all([loadFonts(), seedEmptyStorage(browserServices, options)]);
  const services = {...browserServices, ...createServiceOverrides(options)};
  createRoot(root).render(<App services={services} />);
}

const [container] = document.getElementsByTagName('main');
startPreview(container).catch(error => {
  container.textContent = String(error);
  console.error(error);
});
