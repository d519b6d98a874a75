import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from 'expo-apple-authentication';

import type { IdentityAdapter } from './identity';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const appleIdentity: IdentityAdapter = {
  isAvailable: isAvailableAsync,

  async requestIdToken(nonceDigest) {
    try {
      const credential = await signInAsync({
        nonce: nonceDigest,
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      });
      return credential.identityToken;
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
