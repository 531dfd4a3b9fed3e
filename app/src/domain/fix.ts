import type { TrackPoint } from './geo';

/** A location reading as the operating system delivers it. */
export type Fix = TrackPoint & {
  accuracyM: number | null;
  altitudeM: number | null;
  speedMps: number | null;
};

export type ValidFix = Fix & { accuracyM: number };
