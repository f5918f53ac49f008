import {createPlace} from '../../../test/fixtures/createPlace';
import {createPick, findPick, isPending} from './dailyPick';
import {getPlannedDates, planPicks} from './planPicks';

const TODAY = '2027-01-11';
const TOMORROW = '2027-01-12';

function createContext(now: string, changes = {}) {
  return {
    nowMs: Date.parse(now),
    startedAtMs: Date.parse(now),
    timeZone: 'UTC',
    notifyTime: '10:00',
    ...changes,
  };
}

function createPlan(context = createContext('2027-01-11T09:00Z')) {
  const additions = getPlannedDates(context).map((date, index) =>
    createPick(date, createPlace({pageId: index + 1}), 'en'),
  );
  return planPicks([], context, additions);
}

function expectPendingAt(picks, date: string, instant: string) {
  expect(findPick(picks, date)).toMatchObject({
    notifyAtMs: Date.parse(instant),
    isDelivered: false,
  });
}

test('plans today and the next 14 days', () => {
  const picks = createPlan();
  expect(picks.filter(isPending)).toHaveLength(15);
  expectPendingAt(picks, TODAY, '2027-01-11T10:00Z');
  expectPendingAt(picks, '2027-01-25', '2027-01-25T10:00Z');
});

test('a pick that is added after its time has no notification', () => {
  const picks = createPlan(createContext('2027-01-11T15:00Z'));
  expect(findPick(picks, TODAY).notifyAtMs).toBeNull();
});

test('a time that passed during the search is caught up', () => {
  const startedAtMs = Date.parse('2027-01-11T09:59:50Z');
  const picks = createPlan(
    createContext('2027-01-11T10:00:10Z', {startedAtMs}),
  );
  expectPendingAt(picks, TODAY, '2027-01-11T10:01:10Z');
});

test('a later time gives a notification to a date that had none', () => {
  const picks = createPlan(createContext('2027-01-11T15:00Z'));
  const nextPicks = planPicks(
    picks,
    createContext('2027-01-11T15:00Z', {notifyTime: '15:01'}),
  );
  expectPendingAt(nextPicks, TODAY, '2027-01-11T15:01Z');
});

test('a later time does not repeat a delivered date', () => {
  const picks = planPicks(
    createPlan(),
    createContext('2027-01-11T11:00Z', {notifyTime: '18:00'}),
  );
  expect(isPending(findPick(picks, TODAY))).toBe(false);
  expectPendingAt(picks, TOMORROW, '2027-01-12T18:00Z');
});

test("a time that has already passed keeps today's pending notification", () => {
  const picks = planPicks(
    createPlan(),
    createContext('2027-01-11T09:00Z', {notifyTime: '08:00'}),
  );
  expectPendingAt(picks, TODAY, '2027-01-11T10:00Z');
  expectPendingAt(picks, TOMORROW, '2027-01-12T08:00Z');
});

test('flying west does not repeat a delivered date', () => {
  const picks = planPicks(
    createPlan(),
    createContext('2027-01-11T13:00Z', {timeZone: 'America/New_York'}),
  );
  expect(isPending(findPick(picks, TODAY))).toBe(false);
  expectPendingAt(picks, TOMORROW, '2027-01-12T15:00Z');
});

test('flying east delivers at once if the old instant falls on the next date', () => {
  const picks = createPlan(
    createContext('2027-01-10T20:00Z', {timeZone: 'America/Los_Angeles'}),
  );
  const nextPicks = planPicks(
    picks,
    createContext('2027-01-11T08:00Z', {timeZone: 'Asia/Tokyo'}),
  );
  expectPendingAt(nextPicks, TODAY, '2027-01-11T08:01Z');
});

test('a date that the date line skips is dropped', () => {
  const picks = createPlan(
    createContext('2027-01-11T09:00Z', {timeZone: 'Pacific/Honolulu'}),
  );
  const nextPicks = planPicks(
    picks,
    createContext('2027-01-11T12:00Z', {timeZone: 'Pacific/Auckland'}),
  );
  expect(nextPicks[0].date).toBe(TOMORROW);
});

test('setting the clock back does not repeat a delivered date', () => {
  const picks = planPicks(createPlan(), createContext('2027-01-11T11:00Z'));
  const nextPicks = planPicks(picks, createContext('2027-01-11T09:00Z'));
  expect(isPending(findPick(nextPicks, TODAY))).toBe(false);
});

test('turning notifications off keeps only the delivered picks and the one for today', () => {
  const picks = planPicks(
    createPlan(),
    createContext('2027-01-12T09:00Z', {notifyTime: null}),
  );
  expect(picks).toMatchObject([
    {date: TODAY, isDelivered: true},
    {date: TOMORROW, notifyAtMs: null},
  ]);
});

test('a replacement that arrives after the delivery is ignored', () => {
  const replacement = createPick(TODAY, createPlace({pageId: 99}), 'en');
  const picks = planPicks(createPlan(), createContext('2027-01-11T10:00:01Z'), [
    replacement,
  ]);
  expect(findPick(picks, TODAY).pageId).toBe(1);
});
