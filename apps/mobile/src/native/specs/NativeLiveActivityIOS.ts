import { TurboModuleRegistry } from 'react-native';
import type { CodegenTypes, TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts or updates the activity. Does nothing when the user has disabled Live Activities. */
  show(title: string, detail: string, isRecording: boolean, elapsedMs: number): Promise<void>;
  /** Ends the activity and begins a background task. */
  beginUpload(): Promise<void>;
  /** Ends the activity and the background task. */
  hide(): Promise<void>;
  /** The payload is a `CaptureCommand`. */
  readonly onCommand: CodegenTypes.EventEmitter<string>;
}

/** Null on Android: codegen skips modules whose name ends in `IOS`. */
export default TurboModuleRegistry.get<Spec>('LiveActivityIOS');
