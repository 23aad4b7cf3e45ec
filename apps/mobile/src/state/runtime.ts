import type { AppDependencies } from '../dependencies';
import type { ServiceContext } from './service';
import { startServices, type Services } from './services';
import { createAppStore } from './store';

/** The part of the app that outlives its React tree. */
export interface Runtime extends ServiceContext {
  services: Services;
}

export function startRuntime(dependencies: AppDependencies): Runtime {
  const store = createAppStore(dependencies);
  return { store, dependencies, services: startServices({ store, dependencies }) };
}
