import { useSyncExternalStore } from 'react';
import { createObservable } from '../../../src/domain/emitter';
import type { FileSharer } from '../../../src/platform/FileSharer';
import { ControlGroup } from '../controls';

interface ShareSheetContent {
  text?: string;
  files?: { name: string; url: string }[];
}

const shareSheet = createObservable<ShareSheetContent | null>(null);

export const fileSharer: FileSharer = {
  async shareCsvFiles(files) {
    shareSheet.setValue({
      files: files.map(({ name, textChunks }) => ({
        name,
        url: URL.createObjectURL(new Blob([...textChunks], { type: 'text/csv' })),
      })),
    });
  },
  shareText: async text => shareSheet.setValue({ text }),
  removeSharedFiles: async () => shareSheet.setValue(null),
};

/** Shows what the app last shared; files are download links. */
export function ShareSheetControls() {
  const content = useSyncExternalStore(shareSheet.subscribe, shareSheet.getValue);
  return (
    content && (
      <ControlGroup title="Share sheet">
        {content.text}
        {content.files?.map(({ name, url }) => (
          <div key={name}>
            <a href={url} download={name}>
              {name}
            </a>
          </div>
        ))}
      </ControlGroup>
    )
  );
}
