import type { Credentials } from '../../src/domain/credentials';
import type { CredentialStore } from '../../src/ports/credentialStore';

export function createFakeCredentialStore() {
  const state = {
    credentials: null as Credentials | null,
    /** Makes every call reject, as the keychain does before the first unlock. */
    isLocked: false,
  };

  function assertUnlocked(): void {
    if (state.isLocked) {
      throw new Error('The credential store is locked');
    }
  }

  const port: CredentialStore = {
    async readCredentials() {
      assertUnlocked();
      return state.credentials;
    },
    async saveCredentials(credentials) {
      assertUnlocked();
      state.credentials = credentials;
    },
    async deleteCredentials() {
      assertUnlocked();
      state.credentials = null;
    },
  };
  return Object.assign(state, port);
}
