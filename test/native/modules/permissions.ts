import {Platform} from 'react-native';

export const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';

const statuses = new Map<string, string>();

/** Returns the status that the user's answer to the system prompt gives `permission`. */
export const answerPrompt = jest.fn();

/** Android's `check` cannot tell a blocked permission from a requestable one. */
async function checkPermission(permission) {
  const status = statuses.get(permission) ?? 'denied';
  return Platform.OS === 'android' && status === 'blocked' ? 'denied' : status;
}

async function requestPermission(permission) {
  if ((statuses.get(permission) ?? 'denied') === 'denied') {
    statuses.set(permission, answerPrompt(permission));
  }
  return statuses.get(permission);
}

function applyToEach(operation) {
  return async permissions =>
    Object.fromEntries(
      await Promise.all(
        permissions.map(async name => [name, await operation(name)]),
      ),
    );
}

export const permissionsModule = {
  check: checkPermission,
  request: requestPermission,
  checkMultiple: applyToEach(checkPermission),
  requestMultiple: applyToEach(requestPermission),
  checkNotifications: async () => ({
    status: await checkPermission(NOTIFICATIONS),
  }),
  requestNotifications: async () => ({
    status: await requestPermission(NOTIFICATIONS),
  }),
  openSettings: jest.fn(async () => {}),
};

beforeEach(() => {
  statuses.clear();
  answerPrompt.mockImplementation(() => 'granted');
});
