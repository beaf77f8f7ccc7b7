import { createRoot } from 'react-dom/client';
import { App } from '../../src/mobile/App';
import { createDeviceSettingsStore } from './device/device-settings';
import { createPreviewServices } from './device/preview-services';
import { createSystemActivityStore } from './device/system-activity';
import { PreviewLayout } from './PreviewLayout';

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with id "root"');
}
const root = createRoot(rootElement);
const settings = createDeviceSettingsStore();
const activity = createSystemActivityStore();

root.render(
  <PreviewLayout settings={settings} activity={activity}>
    <p className="phone-notice">
      This phone is open in another tab. Close that tab, or use a private window
      as a second phone.
    </p>
  </PreviewLayout>,
);

// Two tabs would overwrite each other's SQLite files, so the app runs only in the
// tab that holds this lock. The promise never settles: unloading releases the lock.
void navigator.locks.request('preview-phone', () => {
  root.render(
    <PreviewLayout settings={settings} activity={activity}>
      <App services={createPreviewServices(settings, activity)} />
    </PreviewLayout>,
  );
  return new Promise<never>(() => undefined);
});
