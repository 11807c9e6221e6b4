/** Opens the browser's file chooser; resolves to an empty list when cancelled. */
export function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  // A detached input can be garbage-collected while its chooser is open.
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export function downloadFile(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}
