import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SessionKeychain } from '../sessionKeychain';

const SERVICE = 'app.saidso.mobile.session';

export const systemKeychain: SessionKeychain = {
  async readToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async writeToken(sessionToken) {
    const result = await setGenericPassword('session', sessionToken, {
      service: SERVICE,
      // Uploads continue while the phone is locked, so neither platform asks for authentication.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain refused the item for service ${SERVICE}`);
  },
  async deleteToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
