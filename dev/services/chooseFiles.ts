interface FileChooserOptions {
  /** The `accept` attribute of the file input, such as `image/*`. */
  accept: string;
  multiple: boolean;
}

/** Opens the browser's file chooser. Resolves with no files if the user cancels. */
export function chooseFiles(options: FileChooserOptions): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), options, {
      type: 'file',
    });
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? [])),
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
