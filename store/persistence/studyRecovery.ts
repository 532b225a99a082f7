import {createDefaultTitle, studySchema, type Study} from '../../domain/study';
import type {IFileService} from '../../services/files';
import {getImagePath, listImages} from './imageFiles';

const listCollection = async (
  files: IFileService,
  collection: Study['collection'],
): Promise<Study[]> => {
  const images = await listImages(files, collection).catch(() => []);
  return images.map(({id, modifiedAt}) =>
    studySchema.parse({
      id,
      collection,
      title: createDefaultTitle(modifiedAt),
      createdAt: modifiedAt.toISOString(),
      filePath: getImagePath(collection, id),
      thumbnailPath: getImagePath('thumbnails', id),
      // Unknown until the JPEG is decoded.
      width: 0,
      height: 0,
    }),
  );
};

/** Returns a placeholder Study for each JPEG that `indexed` does not list. */
export const recoverUnindexedStudies = async (
  files: IFileService,
  indexed: Record<string, Study>,
): Promise<Record<string, Study>> => {
  const studies = [
    ...(await listCollection(files, 'studies')),
    ...(await listCollection(files, 'reference')),
  ];
  return Object.fromEntries(
    studies.filter(study => !indexed[study.id]).map(study => [study.id, study]),
  );
};
