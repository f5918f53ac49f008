import type {JSX} from 'react';

import type {PreviewBridge} from '../bridge';
import {Buttons, NumberField, Section, Select, Toggle} from './controls';

const BYTES_PER_MB = 1_000_000;
const MAX_FREE_MB = 1_000_000;
const HOUR_MS = 3_600_000;
const LOCALE_LABELS: Record<string, string> = {
  'en-GB': 'English (UK)',
  'en-US': 'English (US)',
  'es-ES': 'Español',
  'fr-FR': 'Français',
  'de-DE': 'Deutsch',
  'it-IT': 'Italiano',
};
const TRANSLATOR_LABELS = {
  installed: 'Installed',
  notInstalled: 'Not installed',
  unsupported: 'Unsupported pair',
  unavailable: 'No model',
};

interface SystemSectionProps {
  phone: PreviewBridge;
  onRestart(): void;
}

export function SystemSection({
  phone: {fake, clock},
  onRestart,
}: SystemSectionProps): JSX.Element {
  const {device, disk} = fake;
  const state = device.getState();

  function changeLocale(tag: string): void {
    const isUnitedStates = tag === 'en-US';
    device.setState({
      localeTags: [tag],
      usesMetricSystem: !isUnitedStates,
      uses24HourClock: !isUnitedStates,
    });
    onRestart();
  }

  function skipToNextNotification(): void {
    const [next] = fake.getPendingNotifications();
    clock.skipTime(next ? next.timeMs - clock.getTimeMs() : 0);
  }

  return (
    <Section title="System">
      <NumberField
        label="Free space (MB)"
        value={Math.round(disk.getFreeBytes() / BYTES_PER_MB)}
        min={0}
        max={MAX_FREE_MB}
        onChange={freeMb =>
          disk.setFreeBytes(Math.round(freeMb * BYTES_PER_MB))
        }
      />
      <Select
        label="Language"
        value={state.localeTags[0]}
        options={LOCALE_LABELS}
        onChange={changeLocale}
      />
      <Toggle
        label="24-hour time"
        value={state.uses24HourClock}
        onChange={uses24HourClock => device.setState({uses24HourClock})}
      />
      <Select
        label="Translator"
        value={state.translationAvailability}
        options={TRANSLATOR_LABELS}
        onChange={translationAvailability =>
          device.setState({translationAvailability})
        }
      />
      <Buttons
        actions={{
          'Skip 1 hour': () => clock.skipTime(HOUR_MS),
          'Next notification': skipToNextNotification,
        }}
      />
    </Section>
  );
}
