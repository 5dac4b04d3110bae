import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { applySeed } from './seeds/applySeed';
import { createBrowserFileStore } from './services/browserFileStore';
import { createBrowserServices } from './services/createBrowserServices';

const url = new URL(location.href);
const fileStore = await createBrowserFileStore();

const seedName = url.searchParams.get('seed');
if (seedName) {
  await applySeed(
    seedName,
    Number(url.searchParams.get('randomSeed') ?? 1),
    fileStore,
  );
  // Without the parameter, a reload keeps later edits.
  url.searchParams.delete('seed');
  history.replaceState(null, '', url);
}

createRoot(document.getElementById('root')!).render(
  <App services={createBrowserServices(fileStore)} />,
);
