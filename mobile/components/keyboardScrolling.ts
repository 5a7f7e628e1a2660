import { Platform } from 'react-native';

/** In a browser, a scroll view with no control inside needs focus of its own for the arrow keys. */
export const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;
