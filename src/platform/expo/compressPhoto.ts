import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS } from '@/domain/photos';
import type { TemporaryFile } from '@/platform';

const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

/** Takes the size from the rendered image, because rendering applies the EXIF orientation. */
async function renderWithinEdgeLimit(context: ImageManipulatorContext): Promise<ImageRef> {
  const image = await context.renderAsync();
  const longEdge = image.width >= image.height ? 'width' : 'height';
  if (image[longEdge] <= MAX_PHOTO_EDGE_PIXELS) return image;
  try {
    return await context.resize({ [longEdge]: MAX_PHOTO_EDGE_PIXELS }).renderAsync();
  } finally {
    image.release();
  }
}

async function saveWithinSizeLimit(image: ImageRef): Promise<TemporaryFile> {
  for (const compress of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const file = new File(uri);
    if (file.size < MAX_PHOTO_BYTES) {
      return { uri, fileName: 'photo.jpg', mime: 'image/jpeg', sizeBytes: file.size };
    }
    file.delete();
  }
  throw new Error(`No JPEG quality gives a file under MAX_PHOTO_BYTES ${MAX_PHOTO_BYTES}`);
}

export async function compressPhoto(uri: string): Promise<TemporaryFile> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await renderWithinEdgeLimit(context);
    return await saveWithinSizeLimit(image).finally(() => image.release());
  } finally {
    context.release();
  }
}
