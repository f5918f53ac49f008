import type {JSX} from 'react';

import type {DeviceStore} from '../../fakes/deviceState';
import type {ServerMode} from '../../server/protocol';
import {Section, Select, Toggle} from './controls';

const MODE_LABELS: Record<ServerMode, string> = {
  normal: 'Normal',
  delayed: 'Slow',
  failing: 'Failing (503)',
  rateLimited: 'Rate limited (429)',
  unresponsive: 'Never answers',
};

interface NetworkSectionProps {
  device: DeviceStore;
  serverMode: ServerMode;
  onServerModeChange(mode: ServerMode): void;
}

export function NetworkSection({
  device,
  serverMode,
  onServerModeChange,
}: NetworkSectionProps): JSX.Element {
  const state = device.getState();
  return (
    <Section title="Network">
      <Toggle
        label="Airplane mode"
        value={state.isAirplaneMode}
        onChange={isAirplaneMode => device.setState({isAirplaneMode})}
      />
      <Toggle
        label="Cellular"
        value={state.isCellular}
        onChange={isCellular => device.setState({isCellular})}
      />
      <Select
        label="Server"
        value={serverMode}
        options={MODE_LABELS}
        onChange={onServerModeChange}
      />
    </Section>
  );
}
