import type {FC} from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText';
import {formatCropRatio, type Crop} from '../../../domain/crop';
import {getCropRect} from '../../../domain/geometry/cropPlacement';
import {centerRect, getCenter} from '../../../domain/geometry/rect';
import type {IPictureLayout} from '../../../domain/geometry/types';
import {createStyleHook} from '../../../helpers/theme';
import {useSharedValueState} from '../../../helpers/useSharedValueState';
import {getPositionStyle} from '../positionStyle';

const CONTAINER_SIZE = {width: 200, height: 60};

const useLocalStyles = createStyleHook(({color, size}) => ({
  container: {
    position: 'absolute',
    ...CONTAINER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    paddingHorizontal: size.gap,
    paddingVertical: 4,
    borderRadius: size.radius,
    backgroundColor: color.scrim,
  },
}));

interface ICropRatioBadgeProps {
  activeDrag: {readonly value: {picture: IPictureLayout} | null};
  draftCrop: DerivedValue<Crop | null>;
}

/** Displays the frame's ratio at its center during a drag. */
export const CropRatioBadge: FC<ICropRatioBadgeProps> = ({
  activeDrag,
  draftCrop,
}) => {
  const styles = useLocalStyles();
  const ratioText = useSharedValueState(
    useDerivedValue(
      () =>
        activeDrag.value && draftCrop.value && formatCropRatio(draftCrop.value),
    ),
    null,
  );
  const position = useAnimatedStyle(() => {
    const cropRect =
      activeDrag.value &&
      draftCrop.value &&
      getCropRect(draftCrop.value, activeDrag.value.picture);
    return getPositionStyle(
      cropRect && centerRect(CONTAINER_SIZE, getCenter(cropRect)),
    );
  });
  return (
    <Animated.View aria-hidden style={[styles.container, position]}>
      {ratioText && (
        <AppText testID="crop-ratio" variant="strong" style={styles.badge}>
          {ratioText}
        </AppText>
      )}
    </Animated.View>
  );
};
