const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_POSITIONS_PER_BATCH = 500;

/** The JSON limits apply to the decompressed body. */
export const MAX_POSITIONS_BODY_BYTES = 1 * BYTES_PER_MEGABYTE;
export const MAX_WORKOUT_BODY_BYTES = 32 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;

/** The app aborts a request, including its response body, after this duration. */
export const REQUEST_TIMEOUT_MS = 30_000;
