import { NO_ZOOM, panZoom, scaleZoom } from './zoom';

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
