import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

/**
 * Android takes its picture for the app switcher before a cover can be drawn, so the window is marked secure
 * there, which rules out screenshots too.
 */
export async function hideFromAppSwitcher(): Promise<void> {
  if (Platform.OS === 'android') await preventScreenCaptureAsync();
}
