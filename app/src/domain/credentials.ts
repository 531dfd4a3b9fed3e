export type ExtraHeader = { name: string; value: string };

/** Holds the origin that the secrets were saved for, so that no other server can receive them. */
export type Credentials = { origin: string; token: string; extraHeaders: ExtraHeader[] };
