import { createRoot } from 'react-dom/client';
import App from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { startRuntime } from '../../src/services/runtime.service';
import './page.css';
import DevPanel from './panel/DevPanel';
import { browserPorts } from './ports';

// Browser tests drive the stand-ins through this handle.
Object.assign(window, {
  evengut: { ports: browserPorts, runtime: startRuntime(browserPorts), navigationRef },
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <main id="phone">
      <App ports={browserPorts} />
    </main>
    <DevPanel />
  </>,
);
