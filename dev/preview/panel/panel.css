.panel {
  flex: 0 1 820px;
  min-width: 0;
  max-height: 100%;
  overflow: auto;
  border-radius: 20px;
  background: var(--color-background);
  color: var(--color-text);
  font: 15px/21px Inter-Regular;

  header {
    display: flex;
    align-items: center;
    gap: 16px;
    padding: 20px 24px;
    background: var(--color-navy);
    color: var(--color-textOnDark);
  }

  h1 {
    margin: 0;
    font: 22px/28px Inter-Bold;
  }

  h2 {
    margin: 0;
    font: 17px/24px Inter-SemiBold;
  }

  p {
    margin: 0;
  }

  small,
  footer {
    display: block;
    color: var(--color-textSecondary);
    font: 13px/18px Inter-Regular;
  }

  footer {
    padding: 0 24px 20px;
  }

  a {
    color: var(--color-primary);
  }

  code {
    font: 14px/18px Inter-Medium;
    user-select: all;
  }

  select {
    width: 140px;
    height: 40px;
    padding: 0 8px;
    border: 1px solid var(--color-border);
    border-radius: 12px;
    background: var(--color-card);
    color: inherit;
    font: 14px Inter-Medium;
  }

  :focus-visible {
    outline: 2px solid var(--color-primaryDark);
    outline-offset: -2px;
  }
}

.panel-sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 360px), 1fr));
  gap: 20px;
  padding: 20px 24px;
}

.panel-column {
  display: grid;
  align-content: start;
  gap: 20px;
}

.panel-section-header {
  display: flex;
  justify-content: space-between;
  margin-bottom: 8px;
}

.panel-card {
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  background: var(--color-card);
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 10px;
  box-sizing: border-box;
  width: 100%;
  padding: 10px 12px;
  border: 0;
  background: none;
  color: inherit;
  text-align: left;

  & + & {
    border-top: 1px solid var(--color-divider);
  }

  &:is(button, label):hover {
    background: var(--color-primarySurface);
    cursor: pointer;
  }
}

.panel-row-label {
  flex: 1;
  font: 15px/20px Inter-SemiBold;
}

.panel-url {
  overflow-wrap: anywhere;
  user-select: all;
}

.panel-icon {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--color-primaryTint);
}

.panel-badge,
.panel-warning {
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--color-divider);
  color: var(--color-textSecondary);
  font: 12px/16px Inter-SemiBold;
}

.panel-warning {
  background: var(--color-danger);
  color: var(--color-textOnDark);
}

.panel-switch {
  width: 44px;
  height: 26px;
  margin: 0;
  padding: 3px;
  border-radius: 13px;
  appearance: none;
  background: var(--color-iconSecondary);
  cursor: inherit;

  &::before {
    content: '';
    display: block;
    width: 20px;
    height: 20px;
    border-radius: 50%;
    background: var(--color-card);
    transition: translate 120ms;
  }

  &:checked {
    background: var(--color-primary);
  }

  &:checked::before {
    translate: 18px;
  }
}
