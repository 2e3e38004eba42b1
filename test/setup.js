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
