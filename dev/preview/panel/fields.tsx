import type {ReactElement} from 'react';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function RangeField({
  label,
  value,
  onChange,
  min,
  max,
  unit,
}: FieldProps<number> & {min: number; max: number; unit: string}): ReactElement {
  return (
    <label>
      {label}: {Math.round(value)}
      {unit}
      <input
        type="range"
        min={min}
        max={max}
        value={value}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}

export function SelectField<Option extends string>({
  label,
  value,
  onChange,
  options,
}: FieldProps<Option> & {options: readonly Option[]}): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Option)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function CheckboxField({label, value, onChange}: FieldProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}
