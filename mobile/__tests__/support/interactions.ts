import { act, fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { DeviceEventEmitter, Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import { stripDirectionMarks } from '@midmak/domain/rules/text';

const TEXT_OPTIONS = { normalizer: (text) => stripDirectionMarks(text).trim() };

export const t = i18n.t.bind(i18n);

export function listTexts(text) {
  return screen.queryAllByText(text, TEXT_OPTIONS);
}

/** Resolves with the topmost visible element that has `text`. */
export function findText(text) {
  return waitFor(() => {
    const element = listTexts(text).at(-1);
    if (!element) throw new Error(`The text ${text} is not visible`);
    return element;
  });
}

export function waitForNoText(text) {
  return waitFor(() => expect(listTexts(text).length).toBe(0));
}

/** Resolves with the topmost enabled element that has `name` as its label or its text. */
export function findControl(name) {
  return waitFor(() => {
    const element = screen.queryAllByLabelText(name, TEXT_OPTIONS).at(-1) ?? listTexts(name).at(-1);
    if (!element || element.props.accessibilityState?.disabled)
      throw new Error(`No enabled control is named ${name}`);
    return element;
  });
}

export async function pressControl(name) {
  fireEvent.press(await findControl(name));
}

export async function typeText(label, text) {
  fireEvent.changeText(await findControl(label), text);
}

export function emitDeviceEvent(name, payload) {
  act(() => void DeviceEventEmitter.emit(name, payload));
}

export function openLink(path) {
  emitDeviceEvent('url', { url: `midmak://${path}` });
}

/** Raises a keyboard that covers the lowest 300 points of the 844-point screen. */
export function showKeyboard() {
  const event = { endCoordinates: { screenX: 0, screenY: 544, width: 390, height: 300 } };
  if (Platform.OS === 'ios') emitDeviceEvent('keyboardWillShow', event);
  emitDeviceEvent('keyboardDidShow', event);
}
