import {createDefaultTitle, studySchema, type Study} from '../../domain/study';
import type {IFileService} from '../../services/files';
import {getImagePath, listImages} from './imageFiles';

const createPlaceholder = (
  collection: Study['collection'],
  id: string,
  modifiedAt: Date,
): Study =>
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
  });

/** Returns a placeholder Study for each JPEG that `indexed` does not list. */
export const recoverUnindexedStudies = async (
  files: IFileService,
  indexed: Record<string, Study>,
): Promise<Record<string, Study>> => {
  const recovered: Record<string, Study> = {};
  for (const collection of ['studies', 'reference'] as const) {
    const images = await listImages(files, collection).catch(() => []);
    for (const {id, modifiedAt} of images.filter(image => !indexed[image.id])) {
      recovered[id] = createPlaceholder(collection, id, modifiedAt);
    }
  }
  return recovered;
};
