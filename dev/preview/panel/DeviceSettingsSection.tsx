import type { Position } from '@standfast/domain';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type {
  DeviceSettingsStore,
  GpsQuality,
} from '../device/device-settings';
import { LOCALITIES } from '../localities';
import { SettingRow } from './SettingRow';

const GPS_QUALITY_LABELS: Record<GpsQuality, string> = {
  good: 'Good fix',
  poor: 'Poor accuracy',
  none: 'No fix',
};

const PERMISSIONS = [
  {
    settingName: 'isLocationGranted',
    icon: 'navigation-variant-outline',
    label: 'Location permission',
  },
  {
    settingName: 'isCameraGranted',
    icon: 'camera-outline',
    label: 'Camera permission',
  },
  {
    settingName: 'isNotificationGranted',
    icon: 'bell-outline',
    label: 'Notification permission',
  },
] as const;

interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

function Switch({ value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <input
      type="checkbox"
      role="switch"
      className="panel-switch"
      checked={value}
      onChange={event => onChange(event.target.checked)}
    />
  );
}

function GpsQualitySelect({
  value,
  onChange,
}: ControlProps<GpsQuality>): ReactElement {
  return (
    <select
      value={value}
      onChange={event => onChange(event.target.value as GpsQuality)}
    >
      {Object.entries(GPS_QUALITY_LABELS).map(([quality, label]) => (
        <option key={quality} value={quality}>
          {label}
        </option>
      ))}
    </select>
  );
}

function LocalitySelect({
  value,
  onChange,
}: ControlProps<Position>): ReactElement {
  const selectedLocality = LOCALITIES.find(
    ({ lat, lng }) => lat === value.lat && lng === value.lng,
  );
  const sortedNames = LOCALITIES.map(({ name }) => name).sort();

  function selectLocality(localityName: string): void {
    const locality = LOCALITIES.find(({ name }) => name === localityName);
    if (locality) {
      onChange({ lat: locality.lat, lng: locality.lng });
    }
  }

  return (
    <select
      value={selectedLocality?.name}
      onChange={event => selectLocality(event.target.value)}
    >
      {sortedNames.map(name => (
        <option key={name}>{name}</option>
      ))}
    </select>
  );
}

export function DeviceSettingsSection({
  store,
}: {
  store: DeviceSettingsStore;
}): ReactElement {
  const settings = useStore(store);

  function setMapAvailability(isMapAvailable: boolean): void {
    store.setState({ isMapAvailable });
    window.location.reload();
  }

  return (
    <section>
      <div className="panel-section-header">
        <h2>This phone</h2>
      </div>
      <div className="panel-card">
        <SettingRow
          icon="signal"
          label="Signal"
          description={settings.hasSignal ? 'Connected' : 'No signal'}
        >
          <Switch
            value={settings.hasSignal}
            onChange={hasSignal => store.setState({ hasSignal })}
          />
        </SettingRow>
        <SettingRow
          icon="crosshairs-gps"
          label="GPS"
          description="For the next fix"
        >
          <GpsQualitySelect
            value={settings.gpsQuality}
            onChange={gpsQuality => store.setState({ gpsQuality })}
          />
        </SettingRow>
        <SettingRow
          icon="map-marker-outline"
          label="Locality"
          description="Where the phone is"
        >
          <LocalitySelect
            value={settings.position}
            onChange={position => store.setState({ position })}
          />
        </SettingRow>
        {PERMISSIONS.map(({ settingName, icon, label }) => (
          <SettingRow
            key={settingName}
            icon={icon}
            label={label}
            description={settings[settingName] ? 'Granted' : 'Denied'}
          >
            <Switch
              value={settings[settingName]}
              onChange={isGranted =>
                store.setState({ [settingName]: isGranted })
              }
            />
          </SettingRow>
        ))}
        <SettingRow
          icon="map-outline"
          label="Map available"
          description="Changing this restarts the app"
        >
          <Switch
            value={settings.isMapAvailable}
            onChange={setMapAvailability}
          />
        </SettingRow>
      </div>
    </section>
  );
}
