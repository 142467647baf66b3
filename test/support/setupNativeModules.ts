jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
)
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

// expo-router's testing library installs Reanimated's mock, which lacks what the sheets need.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'))
