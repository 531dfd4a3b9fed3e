import type { Credentials } from '../domain/credentials';

export interface CredentialStore {
  /** Resolves to null when nothing is saved; rejects when the read fails, as on a locked phone. */
  readCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}
