import './preview.css';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { colors } from '../../src/mobile/config/theme';
import type { DeviceSettingsStore } from './device/device-settings';
import type { SystemActivityStore } from './device/system-activity';
import { NotificationBanners } from './notifications/NotificationBanners';
import { Panel } from './panel/Panel';

const MAX_PHONE_WIDTH = 600;

/** The app's palette as CSS custom properties, such as `--color-primary`. */
const COLOR_PROPERTIES = Object.fromEntries(
  Object.entries(colors).map(([name, color]) => [`--color-${name}`, color]),
);

interface PreviewLayoutProps {
  settings: DeviceSettingsStore;
  activity: SystemActivityStore;
  /** The content of the phone's screen. */
  children: ReactNode;
}

export function PreviewLayout({
  settings,
  activity,
  children,
}: PreviewLayoutProps): ReactElement {
  const isFramed = useWindowDimensions().width > MAX_PHONE_WIDTH;

  return (
    <div
      className={isFramed ? 'preview preview-framed' : 'preview'}
      style={COLOR_PROPERTIES}
    >
      <main className="phone">
        {children}
        <NotificationBanners activity={activity} />
      </main>
      {isFramed && <Panel settings={settings} activity={activity} />}
    </div>
  );
}
