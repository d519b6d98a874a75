import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';

import { allocateTemporaryFile } from './files';
import { runSystemDialog } from './system-dialog';

/** A temporary file. Remove it with `files.deleteTemporaryFile` once it is uploaded or discarded. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  byteCount: number;
}

export type PickResult =
  { status: 'picked'; files: PickedFile[] } | { status: 'cancelled' } | { status: 'denied' };

export interface Pickers {
  /** Picks one PDF, JPEG or PNG file, unchanged. */
  pickDocument(): Promise<PickResult>;
  /** Picks photos in the order of selection, resized and converted to JPEG. */
  pickPhotos(maximumCount: number): Promise<PickResult>;
  takePhoto(): Promise<PickResult>;
}

export const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

// About 200 dpi for an A4 page, which text recognition needs.
const PHOTO_LONG_EDGE_PIXELS = 2400;
const PHOTO_JPEG_QUALITY = 0.9;

async function moveToTemporaryDirectory(
  source: Omit<PickedFile, 'byteCount'>,
): Promise<PickedFile> {
  const file = new File(source.uri);
  // The picked name can identify the member, and the upload would send it unescaped.
  const destination = allocateTemporaryFile(`report${file.extension}`);
  await file.move(destination);
  return { ...source, uri: destination.uri, byteCount: destination.size };
}

async function resizePhoto(asset: ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  // The decoded image is measured because an asset's own dimensions can be 0 or unrotated.
  const original = await context.renderAsync();
  const scale = Math.min(1, PHOTO_LONG_EDGE_PIXELS / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const { uri } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_JPEG_QUALITY,
  });
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  new File(asset.uri).delete();
  return moveToTemporaryDirectory({ uri, name: 'photo.jpg', mimeType: 'image/jpeg' });
}

async function resizePhotos(result: ImagePickerResult): Promise<PickResult> {
  if (result.canceled) return { status: 'cancelled' };
  const files: PickedFile[] = [];
  // In sequence: a decoded camera photo takes 50 MB or more.
  for (const asset of result.assets) files.push(await resizePhoto(asset));
  return { status: 'picked', files };
}

export const nativePickers: Pickers = {
  async pickDocument() {
    const result = await runSystemDialog(() => getDocumentAsync({ type: DOCUMENT_MIME_TYPES }));
    const asset = result.assets?.[0];
    if (!asset) return { status: 'cancelled' };
    const { uri, name, mimeType = 'application/pdf' } = asset;
    return { status: 'picked', files: [await moveToTemporaryDirectory({ uri, name, mimeType })] };
  },

  // The system photo picker needs no permission.
  async pickPhotos(maximumCount) {
    const result = await runSystemDialog(() =>
      launchImageLibraryAsync({
        allowsMultipleSelection: maximumCount > 1,
        orderedSelection: true,
        selectionLimit: maximumCount,
      }),
    );
    return resizePhotos(result);
  },

  async takePhoto() {
    const permission = await runSystemDialog(requestCameraPermissionsAsync);
    if (!permission.granted) return { status: 'denied' };
    return resizePhotos(await runSystemDialog(launchCameraAsync));
  },
};
