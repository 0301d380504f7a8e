import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

const onDevice = (play: () => Promise<void>) => (): void => {
  if (Platform.OS !== 'web') play().catch(noop);
};

export const haptics = {
  choice: onDevice(() => Haptics.selectionAsync()),
  success: onDevice(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  failure: onDevice(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
