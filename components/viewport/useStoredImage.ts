import {useEffect, useState} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';
import {useServices} from '../../helpers/appContext';
import {decodePhoto} from '../../rendering/photoDecoding';
import type {ISourceImage} from '../../services/camera';

const replaceImage = (
  source: SharedValue<ISourceImage | null>,
  next: ISourceImage | null,
): void => {
  'worklet';
  const previous = source.value;
  source.value = next;
  previous?.image.dispose();
};

/** Decodes the file at `path` and owns the image until `path` changes. */
export const useStoredImage = (path: string | null) => {
  const {files} = useServices();
  const source = useSharedValue<ISourceImage | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (path === null) {
      return;
    }
    let isCurrent = true;
    files
      .readBase64(path)
      .then(
        base64 =>
          isCurrent && scheduleOnUI(replaceImage, source, decodePhoto(base64)),
      )
      .catch(() => isCurrent && setHasFailed(true));
    return () => {
      isCurrent = false;
      setHasFailed(false);
      scheduleOnUI(replaceImage, source, null);
    };
  }, [files, path, source]);

  return {source, hasFailed};
};
