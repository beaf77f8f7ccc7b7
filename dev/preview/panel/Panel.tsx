import './panel.css';
import type { ReactElement } from 'react';
import type { DeviceSettingsStore } from '../device/device-settings';
import type { SystemActivityStore } from '../device/system-activity';
import logoUrl from '../logo.svg';
import { DeviceSettingsSection } from './DeviceSettingsSection';
import { SystemActivitySection } from './SystemActivitySection';
import { TestLoginSection } from './TestLoginSection';

export function Panel({
  settings,
  activity,
}: {
  settings: DeviceSettingsStore;
  activity: SystemActivityStore;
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
        <div className="panel-column">
          <TestLoginSection />
          <SystemActivitySection store={activity} />
        </div>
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
