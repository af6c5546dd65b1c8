import { setServerReachable, subscribeToReconnection } from './networkStore';
import { MIN_RECONNECTION_INTERVAL_MS } from '../config/timing';

const listener = jest.fn();
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  unsubscribe = subscribeToReconnection(listener);
});

afterEach(() => unsubscribe());

function alternateReachability(cycleCount) {
  for (let cycleIndex = 0; cycleIndex < cycleCount; cycleIndex += 1) {
    setServerReachable(false);
    setServerReachable(true);
  }
}

test('alternating failures and successes report one reconnection at once', () => {
  alternateReachability(20);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a reconnection within the minimum interval is reported at its end', () => {
  alternateReachability(20);

  jest.advanceTimersByTime(MIN_RECONNECTION_INTERVAL_MS);

  expect(listener).toHaveBeenCalledTimes(2);
});
