import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

type RequestFile = { key: string; payload: string };

export interface Spec extends TurboModule {
  /** Stores the JSON of a `WidgetSnapshot` and reloads the widgets. */
  publishSnapshot(snapshotJson: string): Promise<void>;
  /** `key` is the base name of the file and `payload` is the file content. */
  readRequests(): Promise<RequestFile[]>;
  removeRequests(keys: string[]): Promise<void>;
  /** The payload is the key of the queued request. */
  readonly onRequestQueued: CodegenTypes.EventEmitter<string>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('LeewayWidget');
