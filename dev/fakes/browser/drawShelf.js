export const SCENE_WIDTH = 1200;
export const SCENE_HEIGHT = 1600;

const SHELF_COUNT = 5;
const SHELF_HEIGHT = SCENE_HEIGHT / SHELF_COUNT;
const RAIL_HEIGHT = 40;
const FACING_GAP = 8;
const EMPTY_FACING_PROBABILITY = 0.07;
const PRODUCT_COLORS = [
  '#D9452B',
  '#F2A71B',
  '#2E9150',
  '#1F6FC0',
  '#8A3A96',
  '#EDE8DC',
  '#4A2A1E',
];
// `shoulderY` and `neckWidth` are fractions of the package's height and width.
const PACKAGE_SHAPES = [
  { width: 78, height: 236, shoulderY: 0.34, neckWidth: 0.36 },
  { width: 96, height: 256, shoulderY: 0.28, neckWidth: 0.3 },
  { width: 76, height: 156, shoulderY: 0.1, neckWidth: 0.82 },
  { width: 100, height: 214, shoulderY: 0.16, neckWidth: 0.5 },
];

/** Returns a Park-Miller generator of numbers in (0, 1), so that a scene is reproducible. */
function createRandom(seed) {
  const modulus = 2147483647;
  let value = ((seed + 1) * 987654321) % modulus;
  return () => {
    value = (value * 48271) % modulus;
    return value / modulus;
  };
}

function fillRect(context, fillStyle, ...bounds) {
  context.fillStyle = fillStyle;
  context.fillRect(...bounds);
}

function createGradient(context, [endX, endY], colors) {
  const gradient = context.createLinearGradient(0, 0, endX, endY);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  return gradient;
}

function drawPackage(context, x, shape, color) {
  const { width, height } = shape;
  const shoulderY = height * shape.shoulderY;
  const neckX = (width * (1 - shape.neckWidth)) / 2;
  const outline = new Path2D(
    `M${neckX} 0V${shoulderY * 0.4}Q0 ${shoulderY * 0.75} 0 ${shoulderY}` +
      `V${height}H${width}V${shoulderY}` +
      `Q${width} ${shoulderY * 0.75} ${width - neckX} ${shoulderY * 0.4}V0Z`,
  );
  const shading = ['#0006', '#FFF4', '#FFF0', '#0002', '#0008'];

  context.save();
  context.translate(x, SHELF_HEIGHT - RAIL_HEIGHT - height);
  context.clip(outline);
  fillRect(context, color, 0, 0, width, height);
  fillRect(context, '#D5D9DE', 0, 0, width, shoulderY * 0.3);
  fillRect(context, '#F7F3E8', 0, height * 0.48, width, height * 0.27);
  fillRect(context, color, width * 0.2, height * 0.55, width * 0.6, 14);
  fillRect(context, '#555', width * 0.3, height * 0.67, width * 0.4, 4);
  context.fillStyle = createGradient(context, [width, 0], shading);
  context.fill(outline);
  context.restore();
}

function drawPriceTag(context, x, random) {
  const top = SHELF_HEIGHT - RAIL_HEIGHT + 5;
  fillRect(context, random() < 0.2 ? '#FFD84A' : '#FFF', x, top, 76, 30);
  context.fillStyle = '#1B1F24';
  context.font = 'bold 24px sans-serif';
  context.fillText(`${1 + Math.floor(random() * 8)}.99`, x + 14, top + 24);
}

function drawShelfRow(context, random) {
  const pickItem = items => items[Math.floor(random() * items.length)];
  const backPanel = createGradient(
    context,
    [0, SHELF_HEIGHT],
    ['#1B1F25', '#3A414B', '#4A525D'],
  );
  const railTop = SHELF_HEIGHT - RAIL_HEIGHT;
  fillRect(context, backPanel, 0, 0, SCENE_WIDTH, railTop);
  fillRect(context, '#C3C8CF', 0, railTop, SCENE_WIDTH, RAIL_HEIGHT);

  let x = -random() * 60;
  while (x < SCENE_WIDTH) {
    const shape = pickItem(PACKAGE_SHAPES);
    const color = pickItem(PRODUCT_COLORS);
    const facingCount = pickItem([2, 3, 3, 4]);
    drawPriceTag(context, x + 24, random);
    for (let index = 0; index < facingCount; index += 1) {
      if (random() > EMPTY_FACING_PROBABILITY) {
        drawPackage(context, x, shape, color);
      }
      x += shape.width + FACING_GAP;
    }
  }
}

/** Draws a drinks shelf on `canvas`; the same `sceneIndex` gives the same shelf. */
export function drawShelf(canvas, sceneIndex) {
  const context = canvas.getContext('2d');
  const random = createRandom(sceneIndex);
  for (let index = 0; index < SHELF_COUNT; index += 1) {
    context.save();
    context.translate(0, index * SHELF_HEIGHT);
    drawShelfRow(context, random);
    context.restore();
  }
}
