import type { ReactElement, ReactNode } from 'react';
import { PanelIcon, type IconName } from './PanelIcon';

interface SettingRowProps {
  icon: IconName;
  label: string;
  description: string;
  /** The form control that the row labels. */
  children: ReactNode;
}

export function SettingRow({
  icon,
  label,
  description,
  children,
}: SettingRowProps): ReactElement {
  return (
    <label className="panel-row">
      <PanelIcon name={icon} />
      <span className="panel-row-label">
        {label}
        <small>{description}</small>
      </span>
      {children}
    </label>
  );
}
