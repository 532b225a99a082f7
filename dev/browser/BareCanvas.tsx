import {Canvas, Image} from '@shopify/react-native-skia';
import {useState, type FC} from 'react';
import {useWindowDimensions} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {chooseCameraAspect} from '../../domain/frame';
import {createLiveFeed} from '../../rendering/liveFeed';
import type {ICameraService} from '../../services/camera';

const ignoreStatus = () => {};

interface IBareCanvasProps {
  camera: ICameraService;
}

/** The benchmark's baseline: the upright camera feed in Skia's own `<Image>`. */
export const BareCanvas: FC<IBareCanvasProps> = ({camera}) => {
  const {width, height} = useWindowDimensions();
  const [{displayedFrame, receiveFrame}] = useState(createLiveFeed);
  const image = useDerivedValue(() => displayedFrame.value?.image ?? null);
  return (
    <>
      <camera.Session
        isActive
        aspect={chooseCameraAspect({width, height})}
        maxPixelCount={Infinity}
        exposureLockId={null}
        onFrame={receiveFrame}
        onStatusChange={ignoreStatus}
      />
      <Canvas colorSpace="srgb" style={{width, height}}>
        <Image image={image} fit="contain" width={width} height={height} />
      </Canvas>
    </>
  );
};
