import AsyncStorage from '@react-native-async-storage/async-storage';

const DATE_HEADER = 'Mon, 02 Mar 2026 02:00:00 GMT';
const SERVER_TIME = Date.parse(DATE_HEADER);
const SLOW_DEVICE_TIME = SERVER_TIME - 600_000;

/** Loads the module as a new process would, with the device's clock at `deviceTime`. */
function loadClock(deviceTime: number) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  jest.useFakeTimers({ now: deviceTime });
  return jest.requireActual('./serverClock');
}

function measureOffsetMs(dateHeader: string, sentAt: number, receivedAt = sentAt) {
  const { getServerTime, synchronizeClock } = loadClock(receivedAt);
  synchronizeClock(dateHeader, sentAt);
  return getServerTime() - receivedAt;
}

beforeEach(() => AsyncStorage.clear());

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
  expect(measureOffsetMs('undefined', SERVER_TIME)).toBe(0);
});

test('a start without a connection uses the last measured offset', async () => {
  measureOffsetMs(DATE_HEADER, SLOW_DEVICE_TIME);
  const { getServerTime, restoreClockOffset } = loadClock(SLOW_DEVICE_TIME);
  await restoreClockOffset();
  expect(getServerTime()).toBe(SERVER_TIME);
});

test('a stored offset does not replace one that was measured while it loaded', async () => {
  measureOffsetMs(DATE_HEADER, SLOW_DEVICE_TIME);
  const { getServerTime, restoreClockOffset, synchronizeClock } = loadClock(SERVER_TIME);
  const restoration = restoreClockOffset();
  synchronizeClock(DATE_HEADER, SERVER_TIME);
  await restoration;
  expect(getServerTime()).toBe(SERVER_TIME);
});
