import AsyncStorage from '@react-native-async-storage/async-storage';
import MockAdapter from 'axios-mock-adapter';

import { FakeMatchServer } from './FakeMatchServer';
import { SAM } from './fixtures';
import { configureApiClient, httpClient } from '../src/api/client';
import {
  applyMatchSnapshot,
  closeMatchStore,
  EMPTY_QUEUE,
  getDisplayedRacks,
  openMatchStore,
  useMatchStore,
} from '../src/stores/matchStore';
import { useNetworkStore } from '../src/stores/networkStore';
import { enqueueRack, enqueueUndo } from '../src/stores/rackQueue';
import { startRackSender } from '../src/stores/rackSender';

export const MATCH_ID = 'match';
const LONGEST_RETRY_DELAY_MS = 8000;

export const httpMock = new MockAdapter(httpClient);

/**
 * Sam's phone, without screens, against a `FakeMatchServer`. Each request takes the next of
 * `faults`: 'lost_request', 'lost_response', 'slow_response' or an HTTP status. Needs fake timers.
 */
export async function createQueueHarness({ target = 3 } = {}) {
  const server = new FakeMatchServer(target);
  const faults = [];

  async function reply(handleRequest) {
    const fault = faults.shift();
    if (typeof fault === 'number') return [fault];
    const response = fault === 'lost_request' ? null : handleRequest();
    if (fault === 'slow_response') await new Promise((resolve) => setTimeout(resolve, 3000));
    if (fault?.startsWith('lost')) throw new Error(`Simulated fault: ${fault}.`);
    return response;
  }

  httpMock.reset();
  httpMock.onGet(`/matches/${MATCH_ID}`).reply(() => [200, server.match]);
  httpMock
    .onPost(`/matches/${MATCH_ID}/racks`)
    .reply(({ data }) => reply(() => server.recordRack(JSON.parse(data))));
  httpMock
    .onDelete(`/matches/${MATCH_ID}/racks/last`)
    .reply(({ params }) => reply(() => server.undoRack(params.client_id)));
  configureApiClient({
    baseUrl: 'http://api.test',
    getToken: () => 'token',
    onUnauthorized: () => {},
    crashReporter: { reportFailedRequest: () => {} },
    onReachabilityChange: () => {},
  });
  useNetworkStore.setState({ isConnected: true });
  await AsyncStorage.clear();
  await openMatchStore(SAM.id);
  applyMatchSnapshot(server.match);
  let stopSender = startRackSender();

  const getRacks = () => getDisplayedRacks(useMatchStore.getState(), MATCH_ID);
  const harness = {
    server,
    faults,
    getRacks,
    getQueue: () => useMatchStore.getState().queues[MATCH_ID] ?? EMPTY_QUEUE,
    setConnected: (isConnected) => useNetworkStore.setState({ isConnected }),
    tapRack: (winner) =>
      enqueueRack(MATCH_ID, { winnerId: winner.id, kind: 'normal', seq: getRacks().length + 1 }),
    tapUndo: () => enqueueUndo(MATCH_ID, getRacks().at(-1).client_id),
    waitForRetries: () =>
      jest.advanceTimersByTimeAsync((faults.length + 2) * LONGEST_RETRY_DELAY_MS),
    async stop() {
      stopSender();
      await closeMatchStore();
    },
    async restart(profileId = SAM.id) {
      await harness.stop();
      await openMatchStore(profileId);
      stopSender = startRackSender();
    },
  };
  return harness;
}
