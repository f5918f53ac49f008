import {act, renderHook, waitFor} from '@testing-library/react-native';

import {startSession} from './startSession';
import {useSession} from './useSession';

jest.mock('./startSession', () => ({startSession: jest.fn()}));

test('a remounted app starts only after the previous session has stopped', async () => {
  const services = {device: {hideSplashScreen: async () => {}}};
  let finishStop;
  const stopping = new Promise(resolve => (finishStop = resolve));
  startSession.mockResolvedValue({stop: () => stopping});
  const firstMount = renderHook(() => useSession(services));
  await waitFor(() =>
    expect(firstMount.result.current[0].status).toBe('running'),
  );

  firstMount.unmount();
  renderHook(() => useSession(services));
  await act(async () => {});
  expect(startSession).toHaveBeenCalledTimes(1);

  await act(async () => finishStop());
  expect(startSession).toHaveBeenCalledTimes(2);
});
