import type {Coordinate} from '../../app/domain/geo/types';
import type {
  HeadingSource,
  Lifecycle,
  LocationSource,
  Network,
  NetworkState,
  Unsubscribe,
} from '../../app/services/platform/device';
import {flushEvents} from './flushEvents';

interface EventSourceHarness<Source, Event> {
  source: Source;
  /** Makes the operating system report `event`. */
  emit(event: Event): void;
}

interface Subscribable<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/** Each of the two `events` must differ from the state before it. */
function testSubscriptions<Event>(
  createHarness: () => EventSourceHarness<Subscribable<Event>, Event>,
  [firstEvent, secondEvent]: [Event, Event],
): void {
  it('reports each change to a subscriber', async () => {
    const {source, emit} = createHarness();
    const listener = jest.fn();
    const unsubscribe = source.subscribe(listener);
    await flushEvents();
    listener.mockClear();
    emit(firstEvent);
    emit(secondEvent);
    await flushEvents();
    unsubscribe();
    expect(listener.mock.calls).toEqual([[firstEvent], [secondEvent]]);
  });

  it('stops reporting only to the subscriber that left', async () => {
    const {source, emit} = createHarness();
    const [leaving, staying] = [jest.fn(), jest.fn()];
    const unsubscribeLeaving = source.subscribe(leaving);
    const unsubscribeStaying = source.subscribe(staying);
    await flushEvents();
    unsubscribeLeaving();
    leaving.mockClear();
    emit(firstEvent);
    await flushEvents();
    unsubscribeStaying();
    expect(leaving).not.toHaveBeenCalled();
    expect(staying).toHaveBeenLastCalledWith(firstEvent);
  });
}

/** The app starts in the foreground. */
export function describeLifecycleContract(
  createHarness: () => EventSourceHarness<Lifecycle, boolean>,
): void {
  describe('Lifecycle contract', () => {
    testSubscriptions(createHarness, [false, true]);

    it('returns the current state', () => {
      const {source, emit} = createHarness();
      expect(source.isForeground()).toBe(true);
      emit(false);
      expect(source.isForeground()).toBe(false);
    });
  });
}

/** The phone starts on Wi-Fi. */
export function describeNetworkContract(
  createHarness: () => EventSourceHarness<Network, NetworkState>,
): void {
  const offline = {isConnected: false, isCellular: false};
  const cellular = {isConnected: true, isCellular: true};

  describe('Network contract', () => {
    testSubscriptions(createHarness, [offline, cellular]);

    it.each([offline, cellular])('returns the state %j', async state => {
      const {source, emit} = createHarness();
      emit(state);
      expect(await source.getState()).toEqual(state);
    });
  });
}

/** The location permission is granted. */
export function describeLocationContract(
  createHarness: () => EventSourceHarness<LocationSource, Coordinate>,
): void {
  describe('LocationSource contract', () => {
    testSubscriptions(createHarness, [
      {lat: 41.8986, lon: 12.4769},
      {lat: 41.8902, lon: 12.4922},
    ]);
  });
}

/** The location permission is granted, and the phone has a compass. */
export function describeHeadingContract(
  createHarness: () => EventSourceHarness<HeadingSource, number>,
): void {
  describe('HeadingSource contract', () => {
    testSubscriptions(createHarness, [90, 0]);
  });
}
