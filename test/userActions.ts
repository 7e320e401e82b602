import { act, fireEvent, screen } from '@testing-library/react-native';
import { emitAppState, setWindowSize } from './deviceState';

/** Advances the clock by `durationMs` and runs the timers that become due. */
export async function advanceClock(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Settles pending promises, renders and the effects that they start, without advancing the clock. */
export async function flushUpdates() {
  await advanceClock(0);
  await advanceClock(0);
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses twice before any promise or render of the first press has completed. */
export async function doublePressButton(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}

export async function longPressButton(name) {
  fireEvent(screen.getByRole('button', { name }), 'longPress');
  await flushUpdates();
}

/** Sets a text field, or a date (yyyy-MM-dd) or time (HH:mm) picker. */
export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function setAppState(status) {
  act(() => emitAppState(status));
  await flushUpdates();
}

/** Keeps the app in the background for `durationMs`, during which no timer runs, and returns to it. */
export async function suspendApp(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

export async function resizeWindow(width, height) {
  act(() => setWindowSize(width, height));
  await flushUpdates();
}
