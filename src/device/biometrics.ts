import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { runSystemDialog } from './system-dialog';

export interface Biometrics {
  /** True when the phone has a face, fingerprint or passcode set up. */
  isEnrolled(): Promise<boolean>;
  /** Prompts for biometrics, with the phone's passcode as the fallback. */
  authenticate(promptMessage: string): Promise<boolean>;
}

export const nativeBiometrics: Biometrics = {
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticate(promptMessage) {
    const result = await runSystemDialog(() => authenticateAsync({ promptMessage }));
    return result.success;
  },
};
