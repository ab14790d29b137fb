import { type PropsWithChildren, useSyncExternalStore } from 'react';
import { createObservable, type MutableObservable } from '../../src/domain/emitter';

/** Returns a value of the simulated phone that survives a reload. */
export function createPreviewSetting<Value>(
  name: string,
  defaultValue: Value,
): MutableObservable<Value> {
  const key = `preview/${name}`;
  const storedText = localStorage.getItem(key);
  const setting = createObservable<Value>(
    storedText === null ? defaultValue : JSON.parse(storedText),
  );
  setting.subscribe(value => localStorage.setItem(key, JSON.stringify(value)));
  return setting;
}

export function ControlGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

export function Toggle({ label, setting }: { label: string; setting: MutableObservable<boolean> }) {
  const isChecked = useSyncExternalStore(setting.subscribe, setting.getValue);
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => setting.setValue(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  setting: MutableObservable<Value>;
}

export function Choice<Value extends string>({ label, options, setting }: ChoiceProps<Value>) {
  const value = useSyncExternalStore(setting.subscribe, setting.getValue);
  return (
    <label>
      {label}{' '}
      <select
        aria-label={label}
        value={value}
        onChange={event => setting.setValue(event.target.value as Value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
