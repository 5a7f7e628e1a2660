import { format } from 'node:util';
import * as matchers from '@testing-library/react-native/matchers';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

expect.extend(matchers);

// Responses come from a real server at any time, so updates cannot all be inside `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// The preset's mocks drop these listeners.
jest
  .mocked(Linking.addEventListener)
  .mockImplementation((name, listener) => DeviceEventEmitter.addListener(name, listener));
jest
  .mocked(AppState.addEventListener)
  .mockImplementation((name, listener) => DeviceEventEmitter.addListener(`appState.${name}`, listener));

const consoleMessages = [];
for (const level of ['warn', 'error']) {
  jest.spyOn(console, level).mockImplementation((...values) => consoleMessages.push(format(...values)));
}

/** The stack navigator causes it, in development only. */
const KNOWN_WARNING = 'InteractionManager has been deprecated';

afterEach(() => {
  expect(consoleMessages.splice(0).filter((message) => !message.startsWith(KNOWN_WARNING))).toEqual([]);
});
