import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform, TextInput, type HostInstance, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Room for the label above an input, or for the error below it. */
const INPUT_MARGIN = 40;

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    // Android sends only the `Did` events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

/** The height of the home bar, or 0 while the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : bottom;
}

function getFocusedInput(): HostInstance | null {
  // react-native-web has no `currentlyFocusedInput`.
  if (Platform.OS === 'web') return document.activeElement as HostInstance | null;
  return TextInput.State.currentlyFocusedInput();
}

export function scrollToFocusedInput(scrollView: ScrollView): void {
  const viewport = scrollView.getNativeScrollRef();
  const input = getFocusedInput();
  if (!input || !viewport?.contains(input)) return;

  const inputRect = input.getBoundingClientRect();
  const viewportRect = viewport.getBoundingClientRect();
  const overflowBelow = inputRect.bottom + INPUT_MARGIN - viewportRect.bottom;
  const spaceAbove = inputRect.top - INPUT_MARGIN - viewportRect.top;
  const distance = Math.min(Math.max(overflowBelow, 0), spaceAbove);
  if (distance !== 0) scrollView.scrollTo({ y: viewport.scrollTop + distance });
}

/** Android scrolls to the focused input when the keyboard shrinks its scroll view. iOS does not. */
export function useFocusedInputScroll(getScrollView: () => ScrollView | null | undefined): void {
  const handleKeyboardShown = useEffectEvent(() => {
    const scrollView = getScrollView();
    if (scrollView) scrollToFocusedInput(scrollView);
  });
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);
}
