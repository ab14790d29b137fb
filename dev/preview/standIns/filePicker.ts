import type { FilePicker } from '../../../src/platform/FilePicker';

/** Opens the browser's file dialog. */
export const filePicker: FilePicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                byteCount: file.size,
                readBytes: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      };
      input.click();
    }),
};
