/** Screens lower in the navigation stack stay in the document, hidden. */
function findVisibleControl(
  selector: string,
  name: string,
): HTMLElement | undefined {
  return [...document.querySelectorAll<HTMLElement>(`.phone ${selector}`)].find(
    control =>
      control.closest('[aria-hidden="true"]') === null &&
      (control.ariaLabel ?? control.textContent) === name,
  );
}

function setInputValue(input: HTMLElement, value: string): void {
  // React ignores an input event if the value was set through the element's own
  // setter, so this calls the setter of the prototype.
  Reflect.set(HTMLInputElement.prototype, 'value', value, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

/** Fills and submits the app's sign-in form. Returns false when it is not showing. */
export function submitSignInForm(email: string, password: string): boolean {
  const emailInput = findVisibleControl('input', 'Email');
  const passwordInput = findVisibleControl('input', 'Password');
  const submitButton = findVisibleControl('[role="button"]', 'Sign in');
  if (!emailInput || !passwordInput || !submitButton) {
    return false;
  }
  setInputValue(emailInput, email);
  setInputValue(passwordInput, password);
  // React renders the new values after the current event handler returns.
  window.setTimeout(() => submitButton.click());
  return true;
}
