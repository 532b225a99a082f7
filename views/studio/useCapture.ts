import {runOnUIAsync} from 'react-native-worklets';
import {sharedMessages} from '../../components/messages';
import {useFormatError} from '../../components/useFormatError';
import type {SharedSource} from '../../components/viewport/useSourceSize';
import {useFormatText} from '../../helpers/text';
import {useNavigation} from '../../helpers/useNavigation';
import {encodeCapture, recordCapture} from '../../rendering/capture';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {
  selectActiveEffects,
  selectActiveMode,
  selectIsStill,
} from '../../store/selectors';
import {selectFlipped, selectParams} from '../../store/session';
import {saveCapture} from '../../store/studyActions';
import {messages} from './messages';
import type {ShowToast} from './useToast';

/** Returns a function that saves the displayed frame and reports the result. */
export const useCapture = (source: SharedSource, showToast: ShowToast) => {
  const formatText = useFormatText();
  const formatError = useFormatError();
  const dispatch = useStoreDispatch();
  const {compareWithLive} = useNavigation();
  const modeId = useStoreSelector(selectActiveMode);
  const effects = useStoreSelector(selectActiveEffects);
  const params = useStoreSelector(selectParams);
  const flipped = useStoreSelector(selectFlipped);
  const isStill = useStoreSelector(selectIsStill);

  const recordDisplayedFrame = () => {
    'worklet';
    return source.value && recordCapture(source.value, flipped, effects);
  };

  return async () => {
    try {
      const recorded = await runOnUIAsync(recordDisplayedFrame);
      if (!recorded) {
        showToast({text: formatText(messages['toast.noPicture'])});
        return;
      }
      const study = await dispatch(
        saveCapture(encodeCapture(recorded), {
          modeId,
          params,
          flipped,
          source: isStill ? 'import' : 'camera',
        }),
      );
      showToast({
        text: formatText(messages['toast.saved']),
        action: {
          label: formatText(sharedMessages['action.compare']),
          onPress: () => compareWithLive(study.id),
        },
      });
    } catch (error) {
      showToast({text: formatError(error)});
    }
  };
};
