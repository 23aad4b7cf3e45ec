import { TurboModuleRegistry } from 'react-native';
import type { CodegenTypes, TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Emits the request that arrived before JavaScript started, if any, then every later one. */
  startDelivery(): void;
  /** The payload is a `CaptureRequestSource`. */
  readonly onRequest: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CaptureRequests');
