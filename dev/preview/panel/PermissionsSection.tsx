import type {JSX} from 'react';

import type {DeviceState, DeviceStore} from '../../fakes/deviceState';
import {Section, Select, Toggle} from './controls';

const STATUS_LABELS = {
  requestable: 'Not asked yet',
  granted: 'Granted',
  blocked: 'Denied',
};

export function PermissionsSection({
  device,
}: {
  device: DeviceStore;
}): JSX.Element {
  const state = device.getState();

  // The user changes a permission in the system settings, with the app in the background.
  function changeInSettings(changes: Partial<DeviceState>): void {
    device.setState({...changes, isForeground: false});
    device.setState({isForeground: state.isForeground});
  }

  return (
    <Section title="Permissions">
      <Select
        label="Location"
        value={state.locationPermission}
        options={STATUS_LABELS}
        onChange={locationPermission => changeInSettings({locationPermission})}
      />
      <Select
        label="Notifications"
        value={state.notificationsPermission}
        options={STATUS_LABELS}
        onChange={notificationsPermission =>
          changeInSettings({notificationsPermission})
        }
      />
      <Select
        label="Prompt answer"
        value={state.promptAnswer}
        options={{allow: 'Allow', deny: 'Deny'}}
        onChange={promptAnswer => device.setState({promptAnswer})}
      />
      <Toggle
        label="Exact alarms"
        value={state.canScheduleExactly}
        onChange={canScheduleExactly => changeInSettings({canScheduleExactly})}
      />
    </Section>
  );
}
