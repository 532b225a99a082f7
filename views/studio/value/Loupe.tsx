import type {FC} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText';
import {getLoupeRect, LOUPE_DIAMETER} from '../../../domain/geometry/loupe';
import {centerRect} from '../../../domain/geometry/rect';
import type {IPoint, IRect} from '../../../domain/geometry/types';
import type {IToneSample} from '../../../domain/tone';
import {createStyleHook} from '../../../helpers/theme';
import {getPositionStyle} from '../positionStyle';
import {useValueStep} from './useValueStep';

const MARKER_SIZE = {width: 12, height: 12};

const useLocalStyles = createStyleHook(({color}) => ({
  // A white ring inside a black one is visible on any tone.
  ring: {
    position: 'absolute',
    borderRadius: LOUPE_DIAMETER / 2,
    borderWidth: 2,
    borderColor: color.text,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: color.background,
  },
  loupe: {
    width: LOUPE_DIAMETER,
    height: LOUPE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: color.background,
  },
}));

interface ILoupeProps {
  point: DerivedValue<IPoint | null>;
  bounds: IRect;
  toneSample: DerivedValue<IToneSample | null>;
}

export const Loupe: FC<ILoupeProps> = ({point, bounds, toneSample}) => {
  const styles = useLocalStyles();
  const step = useValueStep(toneSample);
  const markerStyle = useAnimatedStyle(() =>
    getPositionStyle(point.value && centerRect(MARKER_SIZE, point.value)),
  );
  const loupeStyle = useAnimatedStyle(() => ({
    ...getPositionStyle(point.value && getLoupeRect(point.value, bounds)),
    backgroundColor: toneSample.value
      ? `rgb(${toneSample.value.rgb.join(', ')})`
      : 'transparent',
  }));
  return (
    <>
      <Animated.View style={[styles.ring, MARKER_SIZE, markerStyle]} />
      <Animated.View
        aria-hidden
        testID="loupe"
        style={[styles.ring, styles.loupe, loupeStyle]}>
        <View style={styles.number}>
          <AppText variant="heading" allowFontScaling={false}>
            {step}
          </AppText>
        </View>
      </Animated.View>
    </>
  );
};
