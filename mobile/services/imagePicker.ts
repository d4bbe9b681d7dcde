import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { getSourceEdge, IMAGE_PROFILES, type ImageKind } from '@homestand/domain/images/image';
import type { LocalFile } from '@/platform/PlatformAdapters';

const JPEG_QUALITY = 0.85;

export type ImageSource = 'camera' | 'library';
type PickResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'cameraDenied' };

function getSaveFormat(kind: ImageKind): SaveFormat {
  return IMAGE_PROFILES[kind].keepsTransparency ? SaveFormat.PNG : SaveFormat.JPEG;
}

/** Describes a URI that pickImage returned for the same kind. */
export function getImageFile(uri: string, kind: ImageKind): LocalFile {
  const format = getSaveFormat(kind);
  return { uri, name: `${kind}.${format}`, type: `image/${format}` };
}

/** Every image is re-encoded, because iOS returns HEIC files unchanged, with their location data. */
export async function reencodeImage(uri: string, kind: ImageKind, clockwiseDegrees = 0): Promise<string> {
  const maxEdge = getSourceEdge(kind);
  const context = ImageManipulator.manipulate(uri);
  const renderedImages: ImageRef[] = [];
  async function renderImage(): Promise<ImageRef> {
    const image = await context.renderAsync();
    renderedImages.push(image);
    return image;
  }

  try {
    // The picker's own width and height can be 0, or ignore the EXIF orientation.
    const { width, height } = await renderImage();
    if (Math.max(width, height) > maxEdge) context.resize(width > height ? { width: maxEdge } : { height: maxEdge });
    if (clockwiseDegrees !== 0) context.rotate(clockwiseDegrees);
    const image = await renderImage();
    return (await image.saveAsync({ format: getSaveFormat(kind), compress: JPEG_QUALITY })).uri;
  } finally {
    for (const sharedObject of [context, ...renderedImages]) sharedObject.release();
  }
}

/** Rejects when the chosen file cannot be decoded. */
export async function pickImage(source: ImageSource, kind: ImageKind): Promise<PickResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'cameraDenied' };
  }
  const launchPicker = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launchPicker({
    mediaTypes: ['images'],
    allowsEditing: IMAGE_PROFILES[kind].isCroppedSquare,
    aspect: [1, 1],
  });
  const [asset] = assets ?? [];
  return asset ? { status: 'picked', uri: await reencodeImage(asset.uri, kind) } : { status: 'cancelled' };
}

/** The image that was picked while Android had destroyed the app's activity, if there is one. */
export async function recoverPickedImage(kind: ImageKind): Promise<string | null> {
  const result = await ImagePicker.getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? reencodeImage(asset.uri, kind) : null;
}
