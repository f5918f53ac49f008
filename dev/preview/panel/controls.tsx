import type {JSX, ReactNode} from 'react';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): JSX.Element {
  return (
    <section className="card">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Toggle({
  label,
  value,
  onChange,
}: ControlProps<boolean>): JSX.Element {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

/** `options` maps each value to its label. */
export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & {options: Record<Value, string>}): JSX.Element {
  return (
    <label className="row">
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

/** Reports a value within `min` and `max` when the user leaves the field or presses Enter. */
export function NumberField({
  label,
  value,
  min,
  max,
  onChange,
}: ControlProps<number> & {min: number; max: number}): JSX.Element {
  return (
    <label className="row">
      {label}
      <input
        key={value}
        type="number"
        required
        step="any"
        min={min}
        max={max}
        defaultValue={value}
        onKeyDown={event => event.key === 'Enter' && event.currentTarget.blur()}
        onBlur={({target}) => {
          if (target.validity.valid && target.valueAsNumber !== value) {
            onChange(target.valueAsNumber);
          }
        }}
      />
    </label>
  );
}

/** `actions` maps each button's label to its handler. */
export function Buttons({
  actions,
}: {
  actions: Record<string, () => unknown>;
}): JSX.Element {
  return (
    <div className="buttons">
      {Object.entries(actions).map(([label, onClick]) => (
        <button key={label} type="button" onClick={onClick}>
          {label}
        </button>
      ))}
    </div>
  );
}
