import {
  UPRIGHT_ROTATION_DEGREES,
  type FrameOrientation,
} from '../../../domain/frame';
import type {QueryOptions} from '../queryOptions';
import {drawEaselScene, drawMovingParts} from './easelScene';
import {createContext2D, type Context2D, type StartFeed} from './videoFeed';

/** Draws upright, with the origin at the center and 1000 units per short side. */
type DrawScene = (context: Context2D) => void;

const drawOnSensor = (
  context: Context2D,
  orientation: FrameOrientation,
  draw: DrawScene,
) => {
  const {width, height} = context.canvas;
  context.save();
  context.translate(width / 2, height / 2);
  context.rotate((-UPRIGHT_ROTATION_DEGREES[orientation] * Math.PI) / 180);
  context.scale(height / 1000, height / 1000);
  draw(context);
  context.restore();
};

/** Behaves as a phone's sensor: its buffers stay landscape as the window rotates. */
export const createSampleFeed = ({resolution, fps}: QueryOptions) => {
  const scene = {
    drawBackdrop: drawEaselScene as DrawScene,
    hasMotion: true,
    isUpsideDown: false,
  };

  const getOrientation = (): FrameOrientation => {
    if (window.innerHeight > window.innerWidth) {
      return scene.isUpsideDown ? 'right' : 'left';
    }
    return scene.isUpsideDown ? 'down' : 'up';
  };

  const startFeed: StartFeed = ({aspect, onBuffer}) => {
    const width = Math.round(resolution * (aspect === '16:9' ? 16 / 9 : 4 / 3));
    const sensor = createContext2D(width, resolution);
    const backdrop = createContext2D(width, resolution);
    let cached: {orientation: FrameOrientation; draw: DrawScene} | undefined;

    const readBuffer = () => {
      const orientation = getOrientation();
      if (
        cached?.orientation !== orientation ||
        cached.draw !== scene.drawBackdrop
      ) {
        cached = {orientation, draw: scene.drawBackdrop};
        drawOnSensor(backdrop, orientation, scene.drawBackdrop);
      }
      sensor.drawImage(backdrop.canvas, 0, 0);
      if (scene.hasMotion) {
        drawOnSensor(sensor, orientation, context =>
          drawMovingParts(context, Date.now()),
        );
      }
      return {
        pixels: sensor.getImageData(0, 0, width, resolution),
        orientation,
      };
    };

    const timer = setInterval(() => onBuffer(readBuffer), 1000 / fps);
    return () => clearInterval(timer);
  };

  return {startFeed, scene};
};
