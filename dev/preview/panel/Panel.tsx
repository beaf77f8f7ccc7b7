import './panel.css';
import type { ReactElement } from 'react';
import type { DeviceSettingsStore } from '../device/device-settings';
import logoUrl from '../logo.svg';
import { DeviceSettingsSection } from './DeviceSettingsSection';
import { TestLoginSection } from './TestLoginSection';

export function Panel({
  settings,
}: {
  settings: DeviceSettingsStore;
}): ReactElement {
  return (
    <aside className="panel" aria-label="Preview controls">
      <header>
        <img src={logoUrl} alt="" width={48} height={48} />
        <div>
          <h1>Standfast preview</h1>
          <p>The real app and server, on a simulated phone</p>
        </div>
      </header>
      <div className="panel-sections">
        <TestLoginSection />
        <DeviceSettingsSection store={settings} />
      </div>
      <footer>
        Coastline ©{' '}
        <a href="https://www.openstreetmap.org/copyright">
          OpenStreetMap contributors
        </a>{' '}
        (ODbL). Localities from <a href="https://www.geonames.org">GeoNames</a>{' '}
        (CC BY 4.0). Assets, people and events are fictional.
      </footer>
    </aside>
  );
}
