import './timeWheel.css';

import {set} from 'date-fns/set';
import i18next from 'i18next';
import {type ReactElement, useLayoutEffect, useRef} from 'react';

import {useServices} from '../../../app/providers/hooks';
import type {TimeWheelProps} from '../../../app/services/platform/timePicker';
import {useTheme} from '../../../app/styles/theme';
import {sizes} from '../../../app/styles/tokens';

interface ColumnProps {
  name: string;
  labels: readonly string[];
  selectedIndex: number;
  onSelect(index: number): void;
}

function Column({
  name,
  labels,
  selectedIndex,
  onSelect,
}: ColumnProps): ReactElement {
  const column = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    column.current!.scrollTop = selectedIndex * sizes.touchTarget;
  }, [selectedIndex]);
  return (
    <div
      ref={column}
      role="radiogroup"
      aria-label={name}
      onScrollEnd={({currentTarget}) =>
        onSelect(Math.round(currentTarget.scrollTop / sizes.touchTarget))
      }>
      {labels.map((label, index) => (
        <button
          key={label}
          role="radio"
          aria-checked={index === selectedIndex}
          onClick={() => onSelect(index)}>
          {label}
        </button>
      ))}
    </div>
  );
}

function createLabels(
  count: number,
  formatIndex: (index: number) => string,
): string[] {
  return Array.from({length: count}, (_, index) => formatIndex(index));
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `index` is 0 for AM and 1 for PM. */
function formatDayPeriod(index: number): string {
  return new Intl.DateTimeFormat(i18next.language, {
    hour: 'numeric',
    hour12: true,
  })
    .formatToParts(new Date(2001, 0, 15, index * 12))
    .find(({type}) => type === 'dayPeriod')!.value;
}

/** Stands in for the wheel of iOS. */
export function BrowserTimeWheel({
  value,
  onChange,
}: TimeWheelProps): ReactElement {
  const {colors} = useTheme();
  const is24Hour = useServices().device.uses24HourClock();
  const hourCount = is24Hour ? 24 : 12;
  const hourIndex = value.getHours() % hourCount;
  const periodIndex = Math.floor(value.getHours() / hourCount);
  const cssVariables = {
    '--row-height': `${sizes.touchTarget}px`,
    '--selected-background': colors.surfaceVariant,
    '--selected-color': colors.textPrimary,
    color: colors.textSecondary,
  };
  return (
    <div className="time-wheel" style={cssVariables}>
      <Column
        name="Hour"
        labels={createLabels(hourCount, index =>
          is24Hour ? formatTwoDigits(index) : String(index || 12),
        )}
        selectedIndex={hourIndex}
        onSelect={index =>
          onChange(set(value, {hours: periodIndex * hourCount + index}))
        }
      />
      <Column
        name="Minute"
        labels={createLabels(60, formatTwoDigits)}
        selectedIndex={value.getMinutes()}
        onSelect={minutes => onChange(set(value, {minutes}))}
      />
      {!is24Hour && (
        <Column
          name="Day period"
          labels={createLabels(2, formatDayPeriod)}
          selectedIndex={periodIndex}
          onSelect={index =>
            onChange(set(value, {hours: index * hourCount + hourIndex}))
          }
        />
      )}
    </div>
  );
}
