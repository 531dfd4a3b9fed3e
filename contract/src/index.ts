export * from './credentials.ts';
export * from './htmlDocument.ts';
export * from './limits.ts';
export * from './pairingLink.ts';
export * from './routes.ts';
export * from './serverUrl.ts';
export * from './trips.ts';
