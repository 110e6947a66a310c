jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// expo-router's testing library installs this incomplete mock, which breaks the bottom sheet.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Jest has no layout. FlashList gets a phone-sized window and rows of a fixed height instead.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 48 }),
}));

// The test renderer has no native view handles, and the bottom sheet warns when it finds none.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Node's Buffer makes this library take Expo's UTF-8-only TextDecoder for a complete one. Hermes
// has no Buffer, so the library loads without it here too, and uses its own decoders.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer: nodeBuffer });
  return library;
});
