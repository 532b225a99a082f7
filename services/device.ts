import type {Unsubscribe} from './subscription';

export interface IDeviceService {
  /** Resolves to null if the platform cannot report it. */
  getFreeBytes(): Promise<number | null>;
  setKeepAwake(enabled: boolean): void;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
