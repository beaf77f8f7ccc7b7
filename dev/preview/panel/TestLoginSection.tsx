import { ROLES, type Role } from '@standfast/domain';
import { useState, type ReactElement } from 'react';
import { TEST_LOGINS, TEST_LOGIN_PASSWORD } from '../../test-logins';
import { PanelIcon, type IconName } from './PanelIcon';
import { submitSignInForm } from './submit-sign-in-form';

const ROLE_APPEARANCES: Record<Role, { label: string; icon: IconName }> = {
  admin: { label: 'Administrator', icon: 'shield-account-outline' },
  coordinator: { label: 'Coordinator', icon: 'headset' },
  assessor: { label: 'Assessor', icon: 'clipboard-check-outline' },
  contractorLead: {
    label: 'Contractor lead',
    icon: 'account-hard-hat-outline',
  },
  tradeStaff: { label: 'Trade staff', icon: 'hammer-wrench' },
};

export function TestLoginSection(): ReactElement {
  const [isFormMissing, setIsFormMissing] = useState(false);

  function signIn(role: Role): void {
    const isSubmitted = submitSignInForm(
      TEST_LOGINS[role].email,
      TEST_LOGIN_PASSWORD,
    );
    setIsFormMissing(!isSubmitted);
  }

  return (
    <section>
      <div className="panel-section-header">
        <h2>Test logins</h2>
        {isFormMissing && (
          <span className="panel-warning" role="alert">
            Sign out first
          </span>
        )}
      </div>
      <div className="panel-card">
        {ROLES.map(role => (
          <button
            key={role}
            className="panel-row"
            onClick={() => signIn(role)}
            onBlur={() => setIsFormMissing(false)}
          >
            <PanelIcon name={ROLE_APPEARANCES[role].icon} />
            <span className="panel-row-label">
              {TEST_LOGINS[role].displayName}
              <small>{TEST_LOGINS[role].email}</small>
            </span>
            <span className="panel-badge">{ROLE_APPEARANCES[role].label}</span>
          </button>
        ))}
        <div className="panel-row">
          <PanelIcon name="key-outline" />
          <span className="panel-row-label">
            Password
            <small>The same for every login</small>
          </span>
          <code>{TEST_LOGIN_PASSWORD}</code>
        </div>
      </div>
    </section>
  );
}
