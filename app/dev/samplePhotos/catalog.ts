import type { Coordinates } from '../../src/domain/geo';

export type ImageSize = { widthPx: number; heightPx: number };

export type SamplePhoto = {
  name: string;
  /** ISO 8601 with the offset that the EXIF data holds. */
  takenAt: string;
  coordinates: Coordinates | null;
  /** The original's size first, then the size of each smaller copy that is drawn in advance. */
  sizes: [ImageSize, ...ImageSize[]];
};

/** `path` is relative to `samplePhotos/images`. */
export type SampleFileReader = (path: string) => Promise<Uint8Array>;

const SMALL: SamplePhoto['sizes'] = [{ widthPx: 800, heightPx: 600 }];
const LARGE_LANDSCAPE: SamplePhoto['sizes'] = [
  { widthPx: 2000, heightPx: 1500 },
  { widthPx: 1280, heightPx: 960 },
];
const LARGE_PORTRAIT: SamplePhoto['sizes'] = [
  { widthPx: 1200, heightPx: 1600 },
  { widthPx: 960, heightPx: 1280 },
];

function defineSample(
  name: string,
  localTime: string,
  location: [lat: number, lon: number] | null,
  sizes = SMALL,
): SamplePhoto {
  const coordinates = location && { lat: location[0], lon: location[1] };
  return { name, takenAt: `${localTime}+02:00`, coordinates, sizes };
}

export const SAMPLE_PHOTOS = [
  defineSample('morning', '2026-06-16T08:52:10', [47.5622, 13.6493], LARGE_LANDSCAPE),
  defineSample('sunset', '2026-06-15T19:04:31', null),
  defineSample('forest', '2026-06-15T14:31:05', [47.5341, 13.5027], LARGE_PORTRAIT),
  defineSample('dusk', '2026-06-14T21:18:44', [47.7386, 13.4472]),
  defineSample('coast', '2026-06-14T12:40:19', [45.5286, 13.5684]),
  defineSample('mist', '2026-06-14T06:55:02', [47.4753, 13.6061]),
  defineSample('autumn', '2026-06-13T17:26:57', [48.3892, 15.5203]),
  defineSample('night', '2026-06-12T23:47:13', null),
  defineSample('glacier', '2026-06-12T11:09:38', [47.0745, 12.7519]),
  defineSample('dawn', '2026-06-12T05:21:26', [46.3636, 14.0938]),
];

export const getOriginalPath = (sample: SamplePhoto): string => `${sample.name}.jpg`;

/** A copy has no EXIF data. */
export const getCopyPath = (sample: SamplePhoto, size: ImageSize): string =>
  `copies/${sample.name}-${size.widthPx}.jpg`;
