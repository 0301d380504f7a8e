import { preventScreenCaptureAsync } from 'expo-screen-capture';
import uniqueId from 'lodash/uniqueId';
import { Platform } from 'react-native';

/**
 * Android takes its picture for the app switcher before a cover can be drawn, so the window is marked secure
 * there, which rules out screenshots too.
 */
export async function hideFromAppSwitcher(): Promise<void> {
  // The library ignores a key that it has seen, even if Android has since made the window anew.
  if (Platform.OS === 'android') await preventScreenCaptureAsync(uniqueId('window'));
}
