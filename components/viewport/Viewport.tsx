import {Canvas, Picture} from '@shopify/react-native-skia';
import {useMemo, type FC} from 'react';
import {useWindowDimensions, type ViewStyle} from 'react-native';
import {
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type {Crop} from '../../domain/crop';
import type {IEffects} from '../../domain/effects';
import type {ModeParams} from '../../domain/modeParams';
import {drawOverlay} from '../../rendering/overlayDrawing';
import {drawScene} from '../../rendering/scene';
import {useGuideStyle} from './useGuideStyle';
import {usePictureTransform, type IPictureProps} from './usePictureTransform';
import {useRecording} from './useRecording';

const STEP_BACK_ANIMATION = {duration: 300};
const CANVAS_STYLE: ViewStyle = {
  position: 'absolute',
  inset: 0,
  pointerEvents: 'none',
};

interface IViewportProps extends IPictureProps {
  effects: IEffects;
  params: ModeParams;
  showsGuides: boolean;
  /** Displays crop handles. Its value overrides `params.crop` during a drag. */
  draftCrop?: SharedValue<Crop | null>;
}

/** Fills its parent. Frames and drags redraw it without a React render. */
export const Viewport: FC<IViewportProps> = ({
  source,
  area,
  flipped,
  effects,
  params,
  showsGuides,
  draftCrop,
}) => {
  const {scale: pixelRatio} = useWindowDimensions();
  const targetStepScale = effects.stepScale ?? 1;
  const stepScale = useDerivedValue(() =>
    withTiming(targetStepScale, STEP_BACK_ANIMATION),
  );
  const scene = useDerivedValue(() => ({
    source: source.value,
    area,
    flipped,
    effects: {
      ...effects,
      stepScale: effects.stepScale === null ? null : stepScale.value,
    },
    pixelRatio,
  }));

  const transform = usePictureTransform({source, area, flipped});
  const style = useGuideStyle();
  const overlay = useDerivedValue(() => ({
    picture: showsGuides ? transform.value : null,
    crop: draftCrop?.value ?? params.crop,
    guide: params,
    showsHandles: draftCrop !== undefined,
    style,
  }));

  const sceneRecording = useRecording(scene, drawScene);
  const overlayRecording = useRecording(overlay, drawOverlay);

  // New children would make the Canvas rebuild its scene graph.
  return useMemo(
    () => (
      <Canvas colorSpace="srgb" style={CANVAS_STYLE}>
        <Picture picture={sceneRecording} />
        <Picture picture={overlayRecording} />
      </Canvas>
    ),
    [sceneRecording, overlayRecording],
  );
};
