import { DOCUMENT_MIME_TYPES, type Pickers, type PickResult } from '@/device/pickers';

import { getDevSetting } from '../settings';
import { createTemporaryUri } from './files';

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png'];

function chooseFiles(mimeTypes: string[], maximumCount: number): Promise<PickResult> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: mimeTypes.join(), multiple: maximumCount > 1 });
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const files = Array.from(input.files ?? [], (file) => ({
        uri: createTemporaryUri(file),
        name: file.name,
        mimeType: file.type,
        byteCount: file.size,
      }));
      resolve({ status: 'picked', files: files.slice(0, maximumCount) });
    };
    input.click();
  });
}

/** Every picker is the browser's file chooser. The setting `camera` = `denied` refuses the camera. */
export const browserPickers: Pickers = {
  pickDocument: () => chooseFiles(DOCUMENT_MIME_TYPES, 1),
  pickPhotos: (maximumCount) => chooseFiles(PHOTO_MIME_TYPES, maximumCount),
  takePhoto: async () =>
    getDevSetting('camera') === 'denied' ? { status: 'denied' } : chooseFiles(PHOTO_MIME_TYPES, 1),
};
