import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {IAppServices} from '../services/appServices';
import type {BillingService} from '../services/billing';
import {cameraService} from './camera/cameraService';
import {deviceService} from './deviceService';
import {fileService} from './fileService';
import {createNavigatorService} from './navigatorService';
import {photoImportService} from './photoImportService';

/** Part of the stored format: another name opens an empty database. */
const DATABASE_NAME = 'counterproof';

export const createNativeServices = (
  billing: BillingService | null,
): IAppServices => ({
  billing,
  camera: cameraService,
  device: deviceService,
  files: fileService,
  navigator: createNavigatorService(),
  photoImport: photoImportService,
  storage: createAsyncStorage(DATABASE_NAME),
  getCurrentDate: () => new Date(),
});
