import type {Device} from '../../app/services/platform/device';

interface DeviceHarness {
  device: Device;
  /** Null makes the operating system fail to report it. */
  setFreeBytes(freeBytes: number | null): void;
  isKeepAwakeEnabled(): boolean;
}

export function describeDeviceContract(
  createHarness: () => DeviceHarness,
): void {
  describe('Device contract', () => {
    it('returns a BCP 47 tag as the first locale', () => {
      const [tag] = createHarness().device.getLocaleTags();
      expect(Intl.getCanonicalLocales(tag)).toEqual([tag]);
    });

    it('returns an IANA time zone', () => {
      const timeZone = createHarness().device.getTimeZone();
      expect(timeZone).toMatch(/^(UTC|[A-Za-z]+\/[\w/+-]+)$/);
    });

    it.each([5_000_000, null])('reports the free space %p', async freeBytes => {
      const {device, setFreeBytes} = createHarness();
      setFreeBytes(freeBytes);
      expect(await device.getFreeBytes()).toBe(freeBytes);
    });

    it('does not count the calls that keep the screen awake', () => {
      const {device, isKeepAwakeEnabled} = createHarness();
      device.setKeepAwake(true);
      device.setKeepAwake(true);
      expect(isKeepAwakeEnabled()).toBe(true);
      device.setKeepAwake(false);
      expect(isKeepAwakeEnabled()).toBe(false);
    });
  });
}
