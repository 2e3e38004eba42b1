import '@shopify/flash-list/jestSetup';
import fc from 'fast-check';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Property tests try the same cases on every run. SEED and RUNS try others.
fc.configureGlobal({
  seed: Number(process.env.SEED ?? 5),
  numRuns: Number(process.env.RUNS ?? 100),
});

// react-native-modal causes this one, and the spec takes that library.
const KNOWN_WARNING = /^InteractionManager has been deprecated/;

// Any other warning is a fault, so it fails the test that caused it.
const spies = ['error', 'warn'].map(level =>
  jest.spyOn(console, level).mockImplementation(() => {}),
);

afterEach(() => {
  const logged = spies.flatMap(spy => spy.mock.calls);
  spies.forEach(spy => spy.mockClear());
  expect(logged.filter(([text]) => !KNOWN_WARNING.test(text))).toEqual([]);
});
