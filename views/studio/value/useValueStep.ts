import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';
import {getValueStep, type IToneSample} from '../../../domain/tone';
import {useSharedValueState} from '../../../helpers/useSharedValueState';
import {useStoreSelector} from '../../../store/hooks';
import {selectUserSettings} from '../../../store/settings';

/** Returns the reading on the user's scale, or null before the first one. */
export const useValueStep = (
  toneSample: DerivedValue<IToneSample | null>,
): number | null => {
  const {valueDarkIsOne} = useStoreSelector(selectUserSettings);
  const step = useDerivedValue(
    () =>
      toneSample.value &&
      getValueStep(toneSample.value.luminanceLstar, valueDarkIsOne),
  );
  return useSharedValueState(step, null);
};
