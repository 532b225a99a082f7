import {useEffect, useState} from 'react';
import type {Study} from '../../domain/study';
import {useServices} from '../../helpers/appContext';

/** Returns undefined while loading, and null if the Study's JPEG is missing. */
export const useThumbnailUri = ({filePath, thumbnailPath}: Study) => {
  const {files} = useServices();
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    Promise.all([
      files.getFileUri(filePath),
      files.getFileUri(thumbnailPath),
    ]).then(
      // A failed delete can leave a JPEG without its thumbnail.
      ([jpegUri, thumbnailUri]) => setUri(jpegUri && (thumbnailUri ?? jpegUri)),
      () => setUri(null),
    );
  }, [files, filePath, thumbnailPath]);

  return uri;
};
