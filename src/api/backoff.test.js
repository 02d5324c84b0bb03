import { getRetryDelayMs, QUEUE_BACKOFF } from './backoff';

afterEach(() => jest.restoreAllMocks());

test('the first retry waits at least 30 s', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(getRetryDelayMs(1, QUEUE_BACKOFF)).toBe(30_000);
});

test('each failure doubles the delay', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(getRetryDelayMs(3, QUEUE_BACKOFF)).toBe(120_000);
});

test('no retry waits more than 15 minutes', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect(getRetryDelayMs(2000, QUEUE_BACKOFF)).toBeCloseTo(900_000);
});
