import type {JSX} from 'react';

import type {DeviceStore} from '../../fakes/deviceState';
import {Buttons, Section, Select, Toggle} from './controls';

export interface Display {
  size: 'regular' | 'small';
  isDark: boolean;
}

interface DisplaySectionProps {
  device: DeviceStore;
  display: Display;
  onDisplayChange(display: Display): void;
  onRestart(): void;
  onReset(): void;
}

export function DisplaySection({
  device,
  display,
  onDisplayChange,
  onRestart,
  onReset,
}: DisplaySectionProps): JSX.Element {
  return (
    <Section title="Phone">
      <Toggle
        label="Dark mode"
        value={display.isDark}
        onChange={isDark => onDisplayChange({...display, isDark})}
      />
      <Select
        label="Screen"
        value={display.size}
        options={{regular: '390 × 844', small: '320 × 568'}}
        onChange={size => onDisplayChange({...display, size})}
      />
      <Toggle
        label="App in the background"
        value={!device.getState().isForeground}
        onChange={isBackground =>
          device.setState({isForeground: !isBackground})
        }
      />
      <Buttons actions={{'Restart app': onRestart, 'Erase phone': onReset}} />
    </Section>
  );
}
