import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

import type { PhotoCopyOptions } from '../../ports/photoSource';

/**
 * Saves an upright JPEG without metadata to the cache directory. The library has no size bound
 * and `resize` also enlarges, so the image is rendered once to obtain its upright dimensions.
 */
export async function saveResizedJpeg(
  uri: string,
  { maxEdgePx, jpegQuality }: PhotoCopyOptions,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo holds up to 200 MB of native memory, too much to leave to garbage collection.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxEdgePx) {
      context.resize(image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
