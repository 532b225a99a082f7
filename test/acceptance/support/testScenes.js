import sharp from 'sharp';

// The `draw` functions run in the page, so they use nothing outside themselves.

export const drawBlueWall = context => {
  context.fillStyle = '#0000ff';
  context.fillRect(-1000, -1000, 2000, 2000);
};

/** An off-center green canvas inside the picture's central square. */
export const drawGreenCanvas = context => {
  context.fillStyle = '#0000ff';
  context.fillRect(-1000, -1000, 2000, 2000);
  context.fillStyle = '#00ff00';
  context.fillRect(-420, -380, 600, 460);
};

export const isBlue = (red, green, blue) => blue > 50 && red < 20 && green < 20;
export const isGreen = (red, green, blue) =>
  green > 50 && red < 20 && blue < 20;
export const isUndimmed = (red, green, blue) => red < 20 && green + blue > 200;
export const isGuideLine = red => red > 160;

export const createBlueImage = (width, height) =>
  sharp({create: {width, height, channels: 3, background: 'blue'}});

/** Blue, with green in the top-left quadrant, which identifies any rotation or flip. */
export const createMarkedImage = async (width, height) => {
  const mark = {
    create: {
      width: width / 2,
      height: height / 2,
      channels: 3,
      background: 'lime',
    },
  };
  const pixels = await createBlueImage(width, height)
    .composite([{input: mark, left: 0, top: 0}])
    .removeAlpha()
    .raw()
    .toBuffer();
  return sharp(pixels, {raw: {width, height, channels: 3}});
};

/** Returns the quadrant of the picture, such as "TL", in which the green is centered. */
export const findMarkQuadrant = screen => {
  const picture = screen.findBounds(isBlue);
  const mark = screen.findBounds(isGreen);
  const row =
    mark.y + mark.height / 2 < picture.y + picture.height / 2 ? 'T' : 'B';
  return (
    row + (mark.x + mark.width / 2 < picture.x + picture.width / 2 ? 'L' : 'R')
  );
};
