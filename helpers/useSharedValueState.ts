import {useState} from 'react';
import {useAnimatedReaction, type DerivedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/** Copies a primitive shared value into React state; renders only on a change. */
export const useSharedValueState = <Value extends number | string | null>(
  sharedValue: DerivedValue<Value>,
  initialValue: Value,
): Value => {
  const [value, setValue] = useState(initialValue);
  useAnimatedReaction(
    () => sharedValue.value,
    current => scheduleOnRN(setValue, current),
  );
  return value;
};
