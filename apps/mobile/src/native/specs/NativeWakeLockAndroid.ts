import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

/** A partial wake lock, which keeps the CPU running while the screen is off. */
export interface Spec extends TurboModule {
  acquireLock(timeoutMs: number): void;
  /** Does nothing when the lock is not held. */
  releaseLock(): void;
}

/** Null on iOS: codegen skips modules whose name ends in `Android`. */
export default TurboModuleRegistry.get<Spec>('WakeLockAndroid');
