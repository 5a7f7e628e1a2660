import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Tone } from '@/constants/theme';
import { createObservable } from './observable';

export interface ToastContent {
  tone: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export interface DialogContent<Choice extends string> {
  title: string;
  message?: string;
  choices: { id: Choice; label: string; variant: 'primary' | 'secondary' | 'danger' }[];
  /** The label of the button that closes the dialog with no choice. */
  cancelLabel?: string;
}

interface OpenDialog extends DialogContent<string> {
  close(choice: string | null): void;
}

export const openDialog = createObservable<OpenDialog | null>(null);

/** Android and browsers read a live region aloud. iOS has none. */
export function announceOnIos(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

let isFailureShown = false;

export function showToast(content: ToastContent): void {
  isFailureShown = content.tone === 'red';
  const needsReading = content.action !== undefined || isFailureShown;
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: needsReading ? 8000 : 2500,
    onHide: () => (isFailureShown = false),
  });
  announceOnIos([content.title, content.message].join(' '));
}

/** For news that she did not ask for. It never replaces a failure, whose Retry she may still need. */
export function showBanner(content: ToastContent): void {
  if (!isFailureShown) showToast(content);
}

export function hideToast(): void {
  Toast.hide();
}

export function showSuccess(title: string): void {
  // A device without a haptic engine rejects.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  showToast({ tone: 'green', title });
}

export function playTapHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

/** Cancels the open dialog, if there is one. */
export function closeDialog(): void {
  openDialog.getValue()?.close(null);
}

/** Resolves with the id of the user's choice, or with null if she cancels. */
export function showDialog<Choice extends string>(content: DialogContent<Choice>): Promise<Choice | null> {
  closeDialog();
  return new Promise((resolve) => {
    openDialog.setValue({
      ...content,
      close(choice) {
        openDialog.setValue(null);
        resolve(choice as Choice | null);
      },
    });
  });
}
