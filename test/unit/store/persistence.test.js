import {WHOLE_PICTURE_CROP} from '../../../domain/crop';
import {DEFAULT_MODE_PARAMS} from '../../../domain/modeParams';
import {
  selectActiveMode,
  selectHasUnsavedPreferences,
} from '../../../store/selectors';
import {
  selectFlipped,
  selectParams,
  setActiveMode,
  setFlipped,
} from '../../../store/session';
import {switchToCamera, switchToStill} from '../../../store/sourceActions';
import {selectGalleryStudies} from '../../../store/studies';
import FORMAT_V1 from '../../fixtures/format-v1.json';
import {
  createDisk,
  formatRecord,
  launchStore,
  rejectCall,
} from '../support/memoryServices';

jest.useFakeTimers();

const SESSION = FORMAT_V1.session.data;

const createFixtureDisk = () =>
  createDisk(
    Object.fromEntries(
      Object.entries(FORMAT_V1).map(([key, record]) => [
        key,
        JSON.stringify(record),
      ]),
    ),
  );

test('format version 1 opens whole', async () => {
  const {session, settings, entitlement, ...studyRecords} = FORMAT_V1;
  const {readState} = await launchStore({
    disk: createFixtureDisk(),
    billingBehavior: {fails: true},
  });
  expect(readState(state => state)).toMatchObject({
    session: session.data,
    settings: settings.data,
    entitlement: entitlement.data,
  });
  expect(readState(selectGalleryStudies)).toEqual(
    Object.values(studyRecords).map(record => record.data),
  );
});

test.each([
  ['gridSize', 7],
  ['overlay', 3],
  ['darkness', '0.6'],
  ['fogRadius', 400],
  ['delaySeconds', null],
  ['spiralCorner', undefined],
  ['crop', {...SESSION.params.crop, x: 0.9}],
  ['crop', {...SESSION.params.crop, aspect: '16:9'}],
  ['crop', {...SESSION.params.crop, aspect: 'wide'}],
  ['crop', {...SESSION.params.crop, pictureRatio: 0}],
])('an invalid %s of %j falls back alone', async (name, value) => {
  const disk = createDisk({
    session: formatRecord({
      ...SESSION,
      params: {...SESSION.params, [name]: value},
    }),
  });
  const {readState} = await launchStore({disk});
  expect(readState(selectParams)).toEqual({
    ...SESSION.params,
    [name]: DEFAULT_MODE_PARAMS[name],
  });
  expect(readState(selectFlipped)).toBe(true);
});

test('a launch opens the default mode, not the last one', async () => {
  const app = await launchStore({disk: createFixtureDisk()});
  app.dispatch(setActiveMode('fog'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(
    (await launchStore({disk: app.disk})).readState(selectActiveMode),
  ).toBe('composition');
});

test('a key that failed to load is not overwritten', async () => {
  const app = await launchStore({
    disk: createFixtureDisk(),
    patchServices: ({storage}) => Object.assign(storage, {getItem: rejectCall}),
  });
  app.dispatch(setFlipped(true));
  await jest.advanceTimersByTimeAsync(1000);
  expect(app.disk).toEqual(createFixtureDisk());
  expect(app.readState(selectHasUnsavedPreferences)).toBe(true);
});

test('a read slower than 5 s still loads', async () => {
  const disk = createFixtureDisk();
  const getItem = key =>
    new Promise(resolve => setTimeout(resolve, 6000, disk.values[key]));
  const app = await launchStore({
    disk,
    launchDurationMs: 6050,
    patchServices: ({storage}) => Object.assign(storage, {getItem}),
  });
  expect(app.readState(selectParams)).toEqual(SESSION.params);
});

test('malformed text is copied aside before its key is written again', async () => {
  const app = await launchStore({
    disk: createDisk({session: '{"version":1,"da'}),
  });
  app.dispatch(setFlipped(true));
  await jest.advanceTimersByTimeAsync(1000);
  expect(app.disk.values['session.unreadable']).toBe('{"version":1,"da');
  expect(JSON.parse(app.disk.values.session).data.flipped).toBe(true);
});

test.each([
  ['a new still', switchToStill('second'), ['second']],
  ['the camera', switchToCamera(), []],
])(
  'switching to %s resets the crop and deletes the previous still',
  async (_name, action, expectedFiles) => {
    const disk = createFixtureDisk();
    disk.files[SESSION.stillPath] = 'first';
    const app = await launchStore({disk});
    await app.dispatch(action);
    expect(app.readState(selectParams).crop).toEqual(WHOLE_PICTURE_CROP);
    expect(Object.values(disk.files)).toEqual(expectedFiles);
  },
);
