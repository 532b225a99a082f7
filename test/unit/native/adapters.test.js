import {getFreeDiskStorage} from 'react-native-device-info';
import * as fileSystem from 'react-native-fs';
import {launchImageLibrary} from 'react-native-image-picker';
import {deviceService} from '../../../native/deviceService';
import {fileService} from '../../../native/fileService';
import {photoImportService} from '../../../native/photoImportService';

jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-device-info', () => ({getFreeDiskStorage: jest.fn()}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-fs', () => ({
  exists: jest.fn(),
  readDir: jest.fn(),
  stat: async () => ({size: 10}),
  unlink: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test.each([
  [-1, null],
  [0, null],
  [5e6, 5e6],
])('a reported free space of %d is %j', async (reportedBytes, expected) => {
  getFreeDiskStorage.mockResolvedValue(reportedBytes);
  expect(await deviceService.getFreeBytes()).toBe(expected);
});

test('deleting a missing file succeeds', async () => {
  fileSystem.unlink.mockRejectedValue(new Error('ENOENT'));
  fileSystem.exists.mockResolvedValue(false);
  await expect(
    fileService.deleteFile('studies/a.jpg'),
  ).resolves.toBeUndefined();
});

test('a delete that Android silently ignored fails', async () => {
  fileSystem.exists.mockResolvedValue(true);
  await expect(fileService.deleteFile('studies/a.jpg')).rejects.toThrow(
    'still exists',
  );
});

test('a cancelled picker resolves to null', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});
  expect(await photoImportService.pickPhoto()).toBeNull();
});

test('a picker error rejects with its code', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others'});
  await expect(photoImportService.pickPhoto()).rejects.toThrow('others');
});

test('releasing a photo deletes only the copies that the picker made', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///cache/picked.jpg'}],
  });
  fileSystem.readDir.mockResolvedValue(
    ['rn_image_picker_lib_temp_1.heic', 'other.db'].map(name => ({
      name,
      path: `/cache/${name}`,
    })),
  );
  await (await photoImportService.pickPhoto()).release();
  expect(fileSystem.unlink.mock.calls.flat()).toEqual([
    '/cache/picked.jpg',
    '/cache/rn_image_picker_lib_temp_1.heic',
  ]);
});
