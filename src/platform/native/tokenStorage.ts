import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { parseStoredSession, type TokenStorage } from '../tokenStorage';

const service = 'com.inkfield.app.session';

export const tokenStorage: TokenStorage = {
  async readSession() {
    const credentials = await getGenericPassword({ service });
    return parseStoredSession(credentials ? credentials.password : null);
  },
  async writeSession(session) {
    // An upload that continues after the screen locks still needs the token.
    await setGenericPassword(session.userId, JSON.stringify(session), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clearSession() {
    await resetGenericPassword({ service });
  },
};
