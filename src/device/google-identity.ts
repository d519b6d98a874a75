import { Platform } from 'react-native';
import { GoogleOneTapSignIn, isSuccessResponse } from 'react-native-nitro-google-signin';

import { config } from '@/config';

import type { IdentityAdapter } from './identity';

function hasPlayServices(): Promise<boolean> {
  return GoogleOneTapSignIn.checkPlayServices(false).then(
    () => true,
    () => false,
  );
}

export const googleIdentity: IdentityAdapter = {
  async isAvailable() {
    if (!config.googleWebClientId) return false;
    return Platform.OS === 'ios' ? Boolean(config.googleIosClientId) : hasPlayServices();
  },

  async requestIdToken(nonceDigest) {
    if (!config.googleWebClientId) throw new Error('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID is not set');
    GoogleOneTapSignIn.configure({
      webClientId: config.googleWebClientId,
      iosClientId: config.googleIosClientId,
      nonce: nonceDigest,
    });
    const response = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (!isSuccessResponse(response)) return null;
    // The server issues its own session, so Google's credentials need not stay on the phone.
    await GoogleOneTapSignIn.signOut();
    return response.data.idToken;
  },
};
