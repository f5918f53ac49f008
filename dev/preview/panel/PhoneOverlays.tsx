import {useState, type JSX} from 'react';

import type {FakeServices} from '../../fakes/createFakeServices';

/** What the operating system draws over the app: the newest notification and the home screen. */
export function PhoneOverlays({fake}: {fake: FakeServices}): JSX.Element {
  const [dismissedId, setDismissedId] = useState<string | null>(null);
  const [notification] = fake.disk.tables.deliveredNotifications
    .getValues()
    .map(({payload}) => payload)
    .slice(-1);
  return (
    <>
      {!fake.device.getState().isForeground && (
        <button
          type="button"
          className="home-screen"
          onClick={() => fake.device.setState({isForeground: true})}>
          Wayside is in the background. Tap to return.
        </button>
      )}
      {notification && notification.id !== dismissedId && (
        <div className="notification" role="status">
          <button
            type="button"
            onClick={() => fake.tapNotification(notification.id)}>
            <strong>{notification.title}</strong>
            <span>{notification.body}</span>
          </button>
          <button
            type="button"
            aria-label="Dismiss notification"
            onClick={() => setDismissedId(notification.id)}>
            ×
          </button>
        </div>
      )}
    </>
  );
}
