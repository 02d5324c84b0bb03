import {
  fitImage,
  locateOnImage,
  NO_ZOOM,
  panZoom,
  scaleZoom,
  unzoomPoint,
} from './zoom';

const SIZE = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };

test('scaling keeps what is under the focal point in position', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 150 }, SIZE)).toEqual({
    scale: 2,
    x: -100,
    y: 150,
  });
});

test('the scale stays between 1 and 5', () => {
  expect(scaleZoom(NO_ZOOM, 0.5, CENTER, SIZE).scale).toBe(1);
  expect(scaleZoom(NO_ZOOM, 20, CENTER, SIZE).scale).toBe(5);
});

test('panning stops at the edges', () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, 900, -900, SIZE)).toEqual({
    scale: 2,
    x: 200,
    y: -300,
  });
});

test.each([
  [
    'wide',
    { width: 1600, height: 1200 },
    { left: 0, top: 150, width: 400, height: 300 },
  ],
  [
    'tall',
    { width: 600, height: 1200 },
    { left: 50, top: 0, width: 300, height: 600 },
  ],
])('a %s image is centered in the view', (_name, imageSize, expectedFrame) => {
  expect(fitImage(imageSize, SIZE)).toEqual(expectedFrame);
});

test.each([
  [NO_ZOOM, { x: 100, y: 375 }],
  [
    { scale: 2, x: 0, y: 0 },
    { x: 0, y: 450 },
  ],
  [
    { scale: 4, x: 500, y: -400 },
    { x: 300, y: 200 },
  ],
])('at %j, a tap on one facing gives the same position', (zoom, point) => {
  const frame = { left: 0, top: 150, width: 400, height: 300 };

  expect(locateOnImage(unzoomPoint(zoom, point, SIZE), frame)).toEqual({
    x: 0.25,
    y: 0.75,
  });
});
