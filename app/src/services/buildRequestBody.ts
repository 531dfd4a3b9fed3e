import type { ItemKind } from '../domain/queue';
import {
  buildPhotoMeta,
  buildPositionsBody,
  buildWireHeartRate,
  buildWireRoute,
  buildWorkoutBody,
  encodeJsonBody,
  encodePhotoBody,
  JSON_CONTENT_TYPE,
  type RequestBody,
} from '../domain/requestBodies';
import { findPhoto } from '../storage/photoRepository';
import { listPositionsById } from '../storage/positionRepository';
import { findWorkout, readSamples } from '../storage/workoutRepository';
import { compressBytes } from './compressBytes';
import type { ServiceContext } from './context';
import type { EncodedBody } from './postToRoute';
import { convertInSlices } from './slices';

/** Resolves to null when the item's data is missing. */
type BodyBuilder = (context: ServiceContext, ids: ClaimedIds) => Promise<RequestBody | null>;

export type ClaimedIds = [string, ...string[]];

const BODY_BUILDERS: Record<ItemKind, BodyBuilder> = {
  async positions({ database }, ids) {
    const positions = await listPositionsById(database, ids);
    return encodeJsonBody(JSON.stringify(buildPositionsBody(positions)));
  },

  async workouts({ database, clock }, [id]) {
    const workout = await findWorkout(database, id);
    if (workout === null) {
      return null;
    }
    const storedHeartRate = await readSamples(database, id, 'heartRate');
    const heartRate = await convertInSlices(clock, storedHeartRate, buildWireHeartRate);
    const storedRoute = await readSamples(database, id, 'route');
    const route = await convertInSlices(clock, storedRoute, buildWireRoute);
    return encodeJsonBody(JSON.stringify(buildWorkoutBody(workout, { heartRate, route })));
  },

  async photos({ database, photoFiles, logError }, [id]) {
    const photo = await findPhoto(database, id);
    if (photo === null) {
      return null;
    }
    try {
      return encodePhotoBody(buildPhotoMeta(photo), await photoFiles.readFile(photo.fileName));
    } catch (error) {
      logError(`readFile failed for fileName ${photo.fileName}`, error);
      return null;
    }
  },
};

/** Resolves to null when the item's data, in practice a photo's file, cannot be read. */
export async function buildRequestBody(
  context: ServiceContext,
  kind: ItemKind,
  ids: ClaimedIds,
  isGzipAccepted: boolean,
): Promise<EncodedBody | null> {
  const body = await BODY_BUILDERS[kind](context, ids);
  if (body === null) {
    return null;
  }
  if (isGzipAccepted && body.contentType === JSON_CONTENT_TYPE) {
    return { ...body, bytes: await compressBytes(context.clock, body.bytes), isCompressed: true };
  }
  return { ...body, isCompressed: false };
}
