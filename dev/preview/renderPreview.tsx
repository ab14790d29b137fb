import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { withDemoData } from '../demo/withDemoData';
import { createEmulatorCloud } from '../emulatorCloud';
import { ControlPanel } from './ControlPanel';
import { createPreviewPlatform } from './createPreviewPlatform';
import { loadBenchData } from './loadBenchData';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with id ${id}`);
  }
  return element;
}

const cloud = createEmulatorCloud(browserLocalPersistence);
const dependencies = withDemoData({ cloud, platform: createPreviewPlatform() });

void loadBenchData(dependencies).then(() =>
  createRoot(getElement('phone')).render(<App dependencies={dependencies} />),
);
createRoot(getElement('controls')).render(<ControlPanel />);
