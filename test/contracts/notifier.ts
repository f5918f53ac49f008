import type {Notifier} from '../../app/services/platform/integrations';
import {flushEvents} from './flushEvents';

interface NotifierHarness {
  notifier: Notifier;
  getPending(): Array<{id: string; timeMs: number}>;
  /** Delivers the pending notification `id` and taps it. */
  deliverAndTap(id: string): void;
}

const HOUR_MS = 3_600_000;
const PAYLOAD = {id: 'daily-1', title: 'Pantheon', body: 'Temple & <church>'};

function getTimeAfterHours(hourCount: number): Date {
  return new Date(Date.now() + hourCount * HOUR_MS);
}

export function describeNotifierContract(
  createHarness: () => NotifierHarness,
): void {
  describe('Notifier contract', () => {
    it('rejects a time in the past', async () => {
      const {notifier} = createHarness();
      await expect(
        notifier.schedule(getTimeAfterHours(-1), PAYLOAD),
      ).rejects.toThrow();
    });

    it('replaces the pending notification that has the same id', async () => {
      const {notifier, getPending} = createHarness();
      const time = getTimeAfterHours(2);
      await notifier.schedule(getTimeAfterHours(1), PAYLOAD);
      await notifier.schedule(time, PAYLOAD);
      expect(getPending()).toEqual([{id: PAYLOAD.id, timeMs: time.getTime()}]);
    });

    it.each([
      {cancelledId: 'daily-1', expectedIds: ['daily-2']},
      {cancelledId: undefined, expectedIds: []},
    ])(
      'keeps $expectedIds after cancel($cancelledId)',
      async ({cancelledId, expectedIds}) => {
        const {notifier, getPending} = createHarness();
        const secondPayload = {...PAYLOAD, id: 'daily-2'};
        await notifier.schedule(getTimeAfterHours(1), PAYLOAD);
        await notifier.schedule(getTimeAfterHours(2), secondPayload);
        await notifier.cancel(cancelledId);
        expect(getPending().map(({id}) => id)).toEqual(expectedIds);
      },
    );

    it('reports a tap once, with the scheduled payload', async () => {
      const {notifier, deliverAndTap} = createHarness();
      const handler = jest.fn();
      notifier.onOpen(handler);
      await notifier.schedule(getTimeAfterHours(1), PAYLOAD);
      deliverAndTap(PAYLOAD.id);
      await flushEvents();
      expect(handler.mock.calls).toEqual([[PAYLOAD]]);
    });

    it('keeps a tap until a handler is registered', async () => {
      const {notifier, deliverAndTap} = createHarness();
      const handler = jest.fn();
      await notifier.schedule(getTimeAfterHours(1), PAYLOAD);
      deliverAndTap(PAYLOAD.id);
      await flushEvents();
      notifier.onOpen(handler);
      await flushEvents();
      expect(handler.mock.calls).toEqual([[PAYLOAD]]);
    });
  });
}
