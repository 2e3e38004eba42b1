import {act, fireEvent, render, screen} from '@testing-library/react-native';
import initSqlJs from 'sql.js';
import {createApp} from '../src/app';
import {createTestServices} from './services';

// Long enough for a save to land and a sheet to slide, and short of a notice fading.
const SETTLE_MS = 500;

// React holds its renders until an act ends, and those renders start more work.
export const settle = async () => {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
};

/** The whole app on real SQLite. */
export const renderApp = async (services = createTestServices()) => {
  // SQLite loads in real time, which fake timers can't hurry.
  await initSqlJs();
  const App = createApp(services);
  render(<App />);
  await settle();
  return services;
};

export const restartApp = services => {
  screen.unmount();
  return renderApp(services);
};

export const button = name => screen.getByRole('button', {name});

export const tap = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, {name}));
  await settle();
};

export const doubleTap = async name => {
  const control = button(name);
  fireEvent.press(control);
  fireEvent.press(control);
  await settle();
};

// Jest runs as iOS, where a tab is a button.
export const openTab = name => tap(name);

/** Types each value into the field with that label. */
export const fillIn = async values => {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), String(value));
    await settle();
  }
};

export const flip = async (label, isOn) => {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await settle();
};

export const typeOnPad = number => {
  for (const key of String(number)) {
    fireEvent.press(button(key === '-' ? 'Plus or minus' : key));
  }
};

export const chooseFromMenu = async name => {
  await tap('More actions');
  await tap(name);
};

const listIndexOf = element =>
  element.props.index ?? listIndexOf(element.parent);

/** A list reuses its rows, so their order in the tree is not the order on screen. */
export const labelsInListOrder = elements =>
  elements
    .sort((a, b) => listIndexOf(a) - listIndexOf(b))
    .map(({props}) => props.accessibilityLabel);
