import type { Session, User } from '../api/api.generated';
import { createSerialQueue } from '../state/serialQueue';
import { createService, type Service, type ServiceContext } from '../state/service';
import { watchState } from '../state/watchState';
import { selectSession, signedIn, signedOut } from './authSlice';

export const SESSION_USER_KEY = 'session/user';

/** Restores the session at launch, without a request, and stores every later change. */
export function startSessionService({ store, dependencies }: ServiceContext): Service {
  const { sessionKeychain, keyValueStore, reportError } = dependencies;
  const enqueue = createSerialQueue();

  // The iOS keychain outlives the app, so a token without a stored user is not a session.
  async function readSession(): Promise<Session | null> {
    const [sessionToken, userJson] = await Promise.all([
      sessionKeychain.readToken(),
      keyValueStore.getItem(SESSION_USER_KEY),
    ]);
    if (sessionToken === null || userJson === null) return null;
    return { sessionToken, user: JSON.parse(userJson) as User };
  }

  async function writeSession(session: Session | null): Promise<void> {
    // The user is written last, so an interrupted write never pairs it with another user's token.
    if (session === null) {
      await keyValueStore.removeItem(SESSION_USER_KEY);
      await sessionKeychain.deleteToken();
    } else {
      await sessionKeychain.writeToken(session.sessionToken);
      await keyValueStore.setItem(SESSION_USER_KEY, JSON.stringify(session.user));
    }
  }

  readSession().then(
    session => store.dispatch(session ? signedIn(session) : signedOut()),
    (error: unknown) => {
      reportError(error);
      store.dispatch(signedOut());
    }
  );

  return createService([
    watchState(store, selectSession, session => {
      enqueue(() => writeSession(session)).catch(reportError);
    }),
  ]);
}
