import {selectReference} from '../../../store/selectors';
import {selectAllCaptures} from '../../../store/studies';
import {deleteStudy, renameStudy} from '../../../store/studyActions';
import {launchStore} from '../support/memoryServices';
import {captureStudy} from '../support/studies';

jest.useFakeTimers();

const WRITE_METHODS = {
  files: ['createDirectory', 'writeBase64', 'moveFile', 'deleteFile'],
  storage: ['setItem', 'removeItem'],
};

/**
 * `rejected`: that write has no effect. `unacknowledged`: it has its effect but
 * rejects. `crash`: it and every later write have no effect.
 */
const injectFailure = (services, failingIndex, kind) => {
  let callCount = 0;
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    for (const methodName of methodNames) {
      const write = services[serviceName][methodName];
      services[serviceName][methodName] = async (...args) => {
        const callIndex = callCount++;
        const fails =
          kind === 'crash'
            ? callIndex >= failingIndex
            : callIndex === failingIndex;
        if (!fails || kind === 'unacknowledged') {
          await write(...args);
        }
        if (fails) {
          throw new Error(`Injected failure in ${methodName}.`);
        }
      };
    }
  }
  return {wasTriggered: () => callCount > failingIndex};
};

/** Runs `operation` once per write that it makes, failing that write, then restarts. */
const collectOutcomes = async (plan, kind, operation) => {
  const outcomes = [];
  for (let failingIndex = 0; ; failingIndex++) {
    const app = await launchStore({plan});
    const firstStudy = await captureStudy(app, 'first');
    const failure = injectFailure(app.services, failingIndex, kind);
    const [{status}] = await Promise.allSettled([operation(app, firstStudy)]);
    if (!failure.wasTriggered()) {
      expect(outcomes).not.toHaveLength(0);
      return outcomes;
    }
    const {readState, disk} = await launchStore({plan, disk: app.disk});
    const studies = readState(selectAllCaptures);
    outcomes.push({
      succeeded: status === 'fulfilled',
      firstStudy,
      studies,
      jpegs: studies.map(study => disk.files[study.filePath]),
      referenceJpeg: disk.files[readState(selectReference)?.filePath],
      fileCount: Object.keys(disk.files).length,
    });
  }
};

const captureSecond = app => captureStudy(app, 'second');

describe.each(['rejected', 'unacknowledged', 'crash'])(
  'after a failure of kind %s at any write and a restart',
  kind => {
    test('every Study reported as saved exists', async () => {
      for (const {succeeded, jpegs} of await collectOutcomes(
        'permanent',
        kind,
        captureSecond,
      )) {
        expect(jpegs).toEqual(
          expect.arrayContaining(succeeded ? ['first', 'second'] : ['first']),
        );
        expect(jpegs).not.toContain(undefined);
      }
    });

    test('the reference of a free user is the last one reported as saved', async () => {
      for (const {succeeded, referenceJpeg} of await collectOutcomes(
        'none',
        kind,
        captureSecond,
      )) {
        expect(referenceJpeg).toBe(succeeded ? 'second' : 'first');
      }
    });

    test('a failed rename leaves the Study unchanged', async () => {
      const outcomes = await collectOutcomes('permanent', kind, (app, {id}) =>
        app.dispatch(renameStudy(id, 'Renamed')),
      );
      for (const {succeeded, studies, firstStudy} of outcomes) {
        expect({succeeded, studies}).toEqual({
          succeeded: false,
          studies: [firstStudy],
        });
      }
    });
  },
);

test.each(['rejected', 'unacknowledged'])(
  'a capture that fails with kind %s leaves no record or file',
  async kind => {
    for (const {succeeded, studies, fileCount} of await collectOutcomes(
      'permanent',
      kind,
      captureSecond,
    )) {
      expect([studies.length, fileCount]).toEqual(succeeded ? [2, 4] : [1, 2]);
    }
  },
);

test.each(['rejected', 'crash'])(
  'a delete that fails with kind %s keeps the picture',
  async kind => {
    const outcomes = await collectOutcomes('permanent', kind, (app, {id}) =>
      app.dispatch(deleteStudy(id)),
    );
    for (const {succeeded, jpegs} of outcomes) {
      expect({succeeded, jpegs}).toEqual({succeeded: false, jpegs: ['first']});
    }
  },
);
