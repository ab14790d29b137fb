import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// Screen tests run the whole app on real timers, so queries, sync and animations update it between
// events, and tests wait for the result with `findBy` and `waitFor`. React must therefore not
// expect every update inside `act`. `render` and `fireEvent` still use `act` themselves.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout pass, so FlashList is given fixed measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});
