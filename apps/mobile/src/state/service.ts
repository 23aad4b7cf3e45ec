import type { AppDependencies } from '../dependencies';
import type { Unsubscribe } from '../native/subscription';
import type { AppStore } from './store';

export interface ServiceContext {
  store: AppStore;
  dependencies: AppDependencies;
}

/** Work that runs outside React for as long as the JavaScript runtime does. */
export interface Service {
  /** Removes the service's listeners and timers. */
  dispose: () => void;
}

export function createService(subscriptions: Unsubscribe[]): Service {
  return { dispose: () => subscriptions.forEach(unsubscribe => unsubscribe()) };
}
