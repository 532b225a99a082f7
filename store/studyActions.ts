import type {UnknownAction} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import {AppError} from '../domain/errors';
import {
  createDefaultTitle,
  type IEncodedCapture,
  type Study,
} from '../domain/study';
import {
  deleteStudyFiles,
  getImagePath,
  requireFreeSpace,
  writeImage,
} from './persistence/imageFiles';
import {selectHasWriteFailed} from './runtime';
import {selectIsUnlocked} from './selectors';
import {setReferenceStudyId} from './session';
import {
  putStudy,
  removeIndexedStudy,
  removeRecoveredStudy,
  selectAllCaptures,
  selectRecoveredStudies,
} from './studies';
import type {AsyncAction} from './types';

/** Applies `change` and waits for the write; on failure applies `rollback`. */
const commitIndexChange =
  (change: UnknownAction, rollback: UnknownAction): AsyncAction =>
  async (dispatch, getState, {flushStorage}) => {
    dispatch(change);
    await flushStorage();
    if (selectHasWriteFailed(getState(), 'studies')) {
      dispatch(rollback);
      await flushStorage();
      throw new AppError(
        'writeFailed',
        `The index write for ${change.type} failed.`,
      );
    }
  };

const removeRecordAndFiles =
  (study: Study): AsyncAction =>
  async (dispatch, _getState, {services, flushStorage}) => {
    await dispatch(
      commitIndexChange(removeIndexedStudy(study.id), putStudy(study)),
    );
    try {
      await deleteStudyFiles(services.files, study);
    } catch (error) {
      dispatch(putStudy(study));
      await flushStorage();
      throw error;
    }
  };

const writeFilesAndRecord =
  (study: Study, capture: IEncodedCapture): AsyncAction =>
  async (dispatch, _getState, {services: {files}}) => {
    try {
      await writeImage(files, study.collection, study.id, capture.jpegBase64);
      await writeImage(files, 'thumbnails', study.id, capture.thumbnailBase64);
      await dispatch(
        commitIndexChange(putStudy(study), removeIndexedStudy(study.id)),
      );
    } catch (error) {
      await Promise.allSettled([deleteStudyFiles(files, study)]);
      throw error;
    }
  };

const replaceReference =
  (referenceId: string): AsyncAction =>
  async (dispatch, getState, {flushStorage}) => {
    dispatch(setReferenceStudyId(referenceId));
    await flushStorage();
    const recovered = selectRecoveredStudies(getState());
    for (const study of selectAllCaptures(getState())) {
      if (
        study.collection === 'reference' &&
        study.id !== referenceId &&
        !recovered[study.id]
      ) {
        // The new reference is already safe, and the next capture retries this.
        await Promise.allSettled([dispatch(removeRecordAndFiles(study))]);
      }
    }
  };

type CaptureContext = Pick<Study, 'modeId' | 'params' | 'flipped' | 'source'>;

/** Resolves only when the JPEG and its index record are both stored. */
export const saveCapture =
  (capture: IEncodedCapture, context: CaptureContext): AsyncAction<Study> =>
  (dispatch, getState, {services, runExclusive}) =>
    runExclusive(async () => {
      await requireFreeSpace(services);
      const id = uuid.v4();
      const date = services.getCurrentDate();
      const collection = selectIsUnlocked(getState(), 'saveStudies')
        ? 'studies'
        : 'reference';
      const study: Study = {
        id,
        title: createDefaultTitle(date),
        createdAt: date.toISOString(),
        filePath: getImagePath(collection, id),
        thumbnailPath: getImagePath('thumbnails', id),
        ...capture.size,
        ...context,
        collection,
      };
      await dispatch(writeFilesAndRecord(study, capture));
      await dispatch(replaceReference(id));
      return study;
    });

/** `title` must come from `parseTitle`. A recovered Study has no record to change. */
export const renameStudy =
  (studyId: string, title: string): AsyncAction =>
  (dispatch, getState, {runExclusive}) =>
    runExclusive(async () => {
      const study = getState().studies.indexed[studyId];
      if (!study) {
        throw new Error(`Study ${studyId} is not in the index.`);
      }
      await dispatch(
        commitIndexChange(putStudy({...study, title}), putStudy(study)),
      );
    });

export const deleteStudy =
  (studyId: string): AsyncAction =>
  (dispatch, getState, {services, runExclusive}) =>
    runExclusive(async () => {
      const {indexed, recovered} = getState().studies;
      if (indexed[studyId]) {
        await dispatch(removeRecordAndFiles(indexed[studyId]));
      } else if (recovered[studyId]) {
        await deleteStudyFiles(services.files, recovered[studyId]);
        dispatch(removeRecoveredStudy(studyId));
      }
    });
