import {selectIsUnlocked, selectReference} from '../../../store/selectors';
import {
  selectGalleryStudies,
  selectIsIndexUnreadable,
} from '../../../store/studies';
import {deleteStudy, renameStudy} from '../../../store/studyActions';
import {launchStore, rejectCall} from '../support/memoryServices';
import {captureStudy} from '../support/studies';

jest.useFakeTimers();

test('the gallery lists the newest Study first', async () => {
  const app = await launchStore();
  const studies = [await captureStudy(app), await captureStudy(app)];
  expect(app.readState(selectGalleryStudies)).toEqual(studies.reverse());
});

test('the default title is "Study" with the date and time', async () => {
  jest.setSystemTime(new Date(2027, 2, 9, 14, 5));
  expect((await captureStudy(await launchStore())).title).toBe(
    'Study 9 Mar 2027, 14:05',
  );
});

test('a title never becomes part of a path', async () => {
  const app = await launchStore();
  const {id} = await captureStudy(app);
  await app.dispatch(renameStudy(id, '../a/b'));
  expect(Object.keys(app.disk.files)).toEqual([
    `studies/${id}.jpg`,
    `thumbnails/${id}.jpg`,
  ]);
});

test.each([
  [19_999_999, 'insufficientStorage'],
  [20_000_000, undefined],
  [null, undefined],
])(
  'with %j bytes free the error code of a capture is %s',
  async (freeBytes, expectedCode) => {
    const app = await launchStore();
    app.services.device.getFreeBytes = async () => freeBytes;
    const [{reason}] = await Promise.allSettled([captureStudy(app)]);
    expect(reason?.code).toBe(expectedCode);
  },
);

test('a free user keeps one reference, outside the gallery', async () => {
  const app = await launchStore({plan: 'none'});
  await captureStudy(app, 'first');
  const reference = await captureStudy(app, 'second');
  expect(app.readState(selectReference)).toEqual(reference);
  expect(app.readState(selectGalleryStudies)).toEqual([]);
  expect(Object.values(app.disk.files)).toEqual(['second', 'thumbnail']);
});

test('a capture after expiry neither adds nor replaces a Study', async () => {
  const app = await launchStore({plan: 'monthly'});
  const study = await captureStudy(app);
  app.billing.setPlan('none');
  app.billing.emitChange();
  await captureStudy(app);
  await captureStudy(app);
  expect(app.readState(selectGalleryStudies)).toEqual([study]);
  expect(app.readState(selectIsUnlocked, 'gallery')).toBe(true);
});

describe.each([
  ['a record is truncated', text => text.slice(0, 40), undefined],
  [
    'a record has a newer format version',
    text => text.replace('"version":1', '"version":2'),
    undefined,
  ],
  ['the keys cannot be listed', text => text, 'getAllKeys'],
  ['the records cannot be read', text => text, 'getMany'],
])('when %s', (_name, changeRecord, failingMethod) => {
  let app, study, key, recordText;

  beforeEach(async () => {
    const firstLaunch = await launchStore();
    const {disk} = firstLaunch;
    study = await captureStudy(firstLaunch);
    key = `study:${study.id}`;
    recordText = disk.values[key] = changeRecord(disk.values[key]);
    app = await launchStore({
      disk,
      patchServices: ({storage}) =>
        failingMethod && Object.assign(storage, {[failingMethod]: rejectCall}),
    });
  });

  test('the state reports it', () => {
    expect(app.readState(selectIsIndexUnreadable)).toBe(true);
  });

  test('the picture is still in the gallery', () => {
    expect(app.readState(selectGalleryStudies)).toMatchObject([
      {filePath: study.filePath},
    ]);
  });

  test('later captures and deletes leave the record and the JPEG intact', async () => {
    await app.dispatch(deleteStudy((await captureStudy(app)).id));
    expect(app.disk.values[key]).toBe(recordText);
    expect(app.disk.files[study.filePath]).toBe('jpeg');
  });
});
