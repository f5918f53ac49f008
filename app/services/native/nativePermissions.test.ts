import '../../../test/native/nativeModules';

import {Platform} from 'react-native';

import {
  answerPrompt,
  FINE_LOCATION,
} from '../../../test/native/modules/permissions';
import {nativePermissions} from './nativePermissions';

describe.each(['location', 'notifications'])('%s', name => {
  it('is requestable at first, and checking shows no prompt', async () => {
    expect(await nativePermissions.check(name)).toBe('requestable');
    expect(answerPrompt).not.toHaveBeenCalled();
  });

  it('is granted after the user agrees', async () => {
    expect(await nativePermissions.request(name)).toBe('granted');
    expect(await nativePermissions.check(name)).toBe('granted');
  });

  it('is reported as blocked by `request`, and by `check` on iOS only', async () => {
    answerPrompt.mockReturnValue('blocked');

    expect(await nativePermissions.request(name)).toBe('blocked');
    expect(await nativePermissions.check(name)).toBe(
      Platform.OS === 'ios' ? 'blocked' : 'requestable',
    );
  });
});

it('accepts approximate location', async () => {
  answerPrompt.mockImplementation(permission =>
    permission === FINE_LOCATION ? 'denied' : 'granted',
  );

  expect(await nativePermissions.request('location')).toBe('granted');
});

it('treats disabled location services as blocked', async () => {
  answerPrompt.mockReturnValue('unavailable');

  expect(await nativePermissions.request('location')).toBe('blocked');
});
