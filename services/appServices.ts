import type {BillingService} from './billing';
import type {ICameraService} from './camera';
import type {IDeviceService} from './device';
import type {IFileService} from './files';
import type {INavigatorService} from './navigator';
import type {IPhotoImportService} from './photoImport';
import type {IStorageService} from './storage';

/** Everything platform-specific. An entry point passes it to `createApp`. */
export interface IAppServices {
  /** null when the build has no store billing. */
  billing: BillingService | null;
  camera: ICameraService;
  device: IDeviceService;
  files: IFileService;
  navigator: INavigatorService;
  photoImport: IPhotoImportService;
  storage: IStorageService;
  getCurrentDate(): Date;
}
