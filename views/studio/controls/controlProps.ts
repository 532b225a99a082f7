import type {DerivedValue} from 'react-native-reanimated';
import type {IPictureLayout} from '../../../domain/geometry/types';
import type {IToneSample} from '../../../domain/tone';

export interface IMainControlProps {
  isVertical: boolean;
  toneSample: DerivedValue<IToneSample | null>;
}

export interface ISecondaryControlsProps {
  picture: IPictureLayout | null;
}
