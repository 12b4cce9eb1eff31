const DATE_HEADER = 'Mon, 02 Mar 2026 02:00:00 GMT';
const SERVER_TIME = Date.parse(DATE_HEADER);

function measureOffsetMs(dateHeader: string, sentAt: number, receivedAt: number) {
  jest.resetModules();
  jest.useFakeTimers({ now: receivedAt });
  const { getServerTime, synchronizeClock } = jest.requireActual('./serverClock');
  synchronizeClock(dateHeader, sentAt);
  return getServerTime() - receivedAt;
}

test.each([
  ['a correct clock is not adjusted', 300, 400, 0],
  ['a response that arrives late does not adjust the clock', -100, 600_000, 0],
  ['a slow clock is advanced', -600_100, -600_000, 600_000],
  ['a fast clock is set back', 600_000, 600_100, -598_000],
])('%s', (_name, sentAfterMs, receivedAfterMs, expectedOffsetMs) => {
  expect(
    measureOffsetMs(DATE_HEADER, SERVER_TIME + sentAfterMs, SERVER_TIME + receivedAfterMs),
  ).toBe(expectedOffsetMs);
});

test('an invalid Date header is ignored', () => {
  expect(measureOffsetMs('undefined', SERVER_TIME, SERVER_TIME)).toBe(0);
});
