/** Resolves with no files when the user cancels the browser's file dialog. */
export function selectFiles(accept: string, maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.multiple = maxCount > 1;
  input.hidden = true;
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);

  return new Promise(resolve => {
    function resolveSelection(): void {
      resolve(Array.from(input.files ?? []).slice(0, maxCount));
      input.remove();
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}
