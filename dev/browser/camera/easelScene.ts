import {drawPainting, fillPath} from './samplePainting';
import type {Context2D} from './videoFeed';

const HAND_PERIOD_MS = 7000;
const TIME_CODE = {
  x: -320,
  y: 135,
  bitWidth: 40,
  height: 30,
  bitCount: 16,
  unitMs: 10,
};

export const drawEaselScene = (context: Context2D) => {
  const wall = context.createRadialGradient(-300, -400, 100, 0, 0, 1200);
  wall.addColorStop(0, '#b5b0a6');
  wall.addColorStop(1, '#6f6b66');
  context.fillStyle = wall;
  context.fillRect(-1000, -1000, 2000, 2000);

  fillPath(context, '#6b4726', 'M-22-700h44V1000h-44z');
  fillPath(
    context,
    '#8a5d33',
    'M-130-560h44L-330 1000h-44zM86-560h44L374 1000h-44zM-290 560h580v40h-580z',
  );
  fillPath(context, '#00000038', 'M-345-405h725v590h-725z');
  drawPainting(context);
  fillPath(context, '#9c6c3c', 'M-410 120h820v60h-820zM-150-456h300v36h-300z');

  fillPath(context, '#000000', 'M-440 230h160v160h-160z');
  fillPath(context, '#ffffff', 'M280 230h160v160H280z');
  fillPath(context, '#efe8d8', 'M-235 230h470v160h-470z');
  context.fillStyle = '#2a2622';
  context.textAlign = 'center';
  context.font = 'bold 66px serif';
  context.fillText('Ferry Point', 0, 305);
  context.font = 'italic 40px serif';
  context.fillText('oil on linen', 0, 360);
};

/** A binary clock on the easel's ledge, from which a test measures Delay. */
const drawTimeCode = (context: Context2D, timeMs: number) => {
  const {x, y, bitWidth, height, bitCount, unitMs} = TIME_CODE;
  const bits = Math.floor(timeMs / unitMs)
    .toString(2)
    .slice(-bitCount);
  [...bits].forEach((bit, index) => {
    // Both shades are close to the wood's, so that the clock does not flash.
    context.fillStyle = bit === '1' ? '#9c6c42' : '#9c6c36';
    context.fillRect(x + index * bitWidth, y, bitWidth, height);
  });
};

const drawHand = (context: Context2D, timeMs: number) => {
  const phase = (timeMs % HAND_PERIOD_MS) / HAND_PERIOD_MS;
  context.translate(1300 - 2600 * phase, 560 - 90 * Math.sin(phase * Math.PI));
  context.rotate(-0.3);
  context.lineCap = 'round';
  context.strokeStyle = '#d9a27e';
  context.lineWidth = 30;
  context.stroke(
    new Path2D(
      'M-44 90L-56-10M-14 80L-18-34M16 80L22-24M44 95L60 10M-45 160L-105 95',
    ),
  );
  fillPath(context, '#d9a27e', 'M-60 75h120q8 90-18 150h-86q-26-60-16-150z');
  fillPath(context, '#39506b', 'M-56 215h110l30 600H-86z');
};

export const drawMovingParts = (context: Context2D, timeMs: number) => {
  drawTimeCode(context, timeMs);
  drawHand(context, timeMs);
};
