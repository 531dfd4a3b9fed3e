/// <reference types="expo/types/metro-require" />
import { Asset } from 'expo-asset';

const sampleImages = require.context('../samplePhotos/images', true, /\.jpg$/);

export async function readBundledSampleFile(relativePath: string): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(sampleImages<number>(`./${relativePath}`)).uri);
  return new Uint8Array(await response.arrayBuffer());
}
