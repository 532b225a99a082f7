import type {Context2D} from './videoFeed';

const PAINTING = {x: -360, y: -420, width: 720, height: 540};

/** [color, SVG path] in the painting's own coordinates, back to front. */
const SHAPES: [string, string][] = [
  ['#f6e7c8', 'M60 120q40-45 95-22q45-40 95 0q60-5 70 30q-130 22-260-8z'],
  ['#ecd3b4', 'M400 70q50-35 95-10q60-20 110 20q-110 18-205-10z'],
  ['#fff3cf', 'M206 232a34 34 0 1 0 68 0a34 34 0 1 0-68 0'],
  [
    '#8490b0',
    'M0 290q70-70 150-30q70 25 140 5q90-75 200-40q120 30 230 5v110H0z',
  ],
  ['#4f7f9f', 'M0 320h720v220H0z'],
  ['#3a6688', 'M0 420q200-20 420 10v110H0z'],
  [
    '#f3dcaa',
    'M205 330h72v7h-72zM190 348h96v7h-96zM215 368h58v7h-58zM200 390h70v6h-70z',
  ],
  ['#6d7c45', 'M330 345q90-75 200-80q110-5 190-30v305H430q30-120-100-195z'],
  ['#b98a4e', 'M330 345q130 75 100 195h110q10-130-120-205z'],
  ['#f1e6d2', 'M470 232h96v70h-96z'],
  ['#aaa6b4', 'M566 232l22-34l24 34v66l-46 4z'],
  ['#b4492f', 'M460 234l26-38h102l-22 38z'],
  ['#3d3a48', 'M486 252h16v20h-16zM528 258h18v44h-18z'],
  [
    '#2f4632',
    'M650 330q-45-110 10-250q50 140 20 250zM690 340q-22-80 14-170l16 50v120z',
  ],
  ['#46592f', 'M560 540q10-110 160-140v140z'],
  ['#5b3328', 'M80 440h120l-22 26h-82z'],
  ['#f4ead8', 'M142 434V322l-56 112z'],
  ['#cf6a3c', 'M149 434v-92l44 92z'],
];

export const fillPath = (context: Context2D, color: string, path: string) => {
  context.fillStyle = color;
  context.fill(new Path2D(path));
};

const drawBrushMarks = (context: Context2D) => {
  for (let index = 0; index < 1400; index++) {
    // Irrational steps scatter the marks evenly and identically on every run.
    const x = ((index * Math.SQRT2) % 1) * PAINTING.width;
    const y = ((index * index * Math.LN2) % 1) * PAINTING.height;
    context.fillStyle = index % 2 ? '#ffffff12' : '#20140012';
    context.beginPath();
    context.ellipse(
      x,
      y,
      10 + (index % 17),
      3,
      Math.sin(index) / 3,
      0,
      2 * Math.PI,
    );
    context.fill();
  }
};

export const drawPainting = (context: Context2D) => {
  context.save();
  context.translate(PAINTING.x, PAINTING.y);
  context.clip(new Path2D(`M0 0H${PAINTING.width}V${PAINTING.height}H0z`));
  const sky = context.createLinearGradient(0, 0, 0, 320);
  sky.addColorStop(0, '#6f9cc4');
  sky.addColorStop(1, '#f5c98c');
  context.fillStyle = sky;
  context.fillRect(0, 0, PAINTING.width, PAINTING.height);
  SHAPES.forEach(([color, path]) => fillPath(context, color, path));
  drawBrushMarks(context);
  context.restore();
};
