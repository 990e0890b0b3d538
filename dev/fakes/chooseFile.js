/** Opens the browser's file dialog, and resolves to the File, or to null when the user cancels. */
export function chooseFile(accept) {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  // A detached input can be garbage collected before its events fire.
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}
