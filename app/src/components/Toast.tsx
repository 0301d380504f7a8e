import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { SHADOWS } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// Clear of the tab bar and of a pinned action bar.
const BOTTOM_OFFSET = 88;

function ToastPill({ icon, message }: { icon: IconName; message: string | undefined }) {
  if (!message) return null;
  return (
    <View
      role="status"
      style={SHADOWS.raised}
      className="mx-6 flex-row items-center gap-2 rounded-3xl bg-ink px-4 py-3"
    >
      <Icon name={icon} size={18} color="card" />
      <Text variant="label" color="card" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const PILLS: ToastConfig = {
  success: ({ text1 }) => <ToastPill icon="checkmark-circle" message={text1} />,
  error: ({ text1 }) => <ToastPill icon="alert-circle" message={text1} />,
  info: ({ text1 }) => <ToastPill icon="information-circle" message={text1} />,
};

/** A sheet covers it, so an error that belongs to a sheet goes in a `Banner` there. */
export function showToast(message: string, type: 'success' | 'error' | 'info' = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 6000 : 2500 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  return <Toast config={PILLS} position="bottom" bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET} />;
}
