import type {Permissions} from '../../app/services/platform/device';

interface PermissionsHarness {
  /** No permission has been requested yet. */
  permissions: Permissions;
  /** A refusal is final. */
  setPromptAnswer(answer: 'allow' | 'deny'): void;
}

export function describePermissionsContract(
  createHarness: () => PermissionsHarness,
): void {
  describe.each(['location', 'notifications'] as const)(
    'Permissions contract: %s',
    name => {
      it('is requestable at first', async () => {
        const {permissions} = createHarness();
        expect(await permissions.check(name)).toBe('requestable');
      });

      it('stays granted after the user allows it', async () => {
        const {permissions, setPromptAnswer} = createHarness();
        setPromptAnswer('allow');
        expect(await permissions.request(name)).toBe('granted');
        expect(await permissions.check(name)).toBe('granted');
      });

      it('shows no second prompt after a final refusal', async () => {
        const {permissions, setPromptAnswer} = createHarness();
        setPromptAnswer('deny');
        await permissions.request(name);
        setPromptAnswer('allow');
        expect(await permissions.request(name)).toBe('blocked');
        expect(await permissions.check(name)).not.toBe('granted');
      });
    },
  );
}
