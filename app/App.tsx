import './global.css';
import '@/locales';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Concealed, CrashBoundary, KeyboardProvider, ToastHost } from '@/components';
import { useStartUp } from '@/hooks/useStartUp';
import { Console } from '@/navigation/Console';
import { SignInScreen } from '@/screens/sign-in/SignInScreen';
import { UpdateGate } from '@/screens/update/UpdateGate';
import { queryClient } from '@/services/query-cache';
import { useSession } from '@/stores/session';
import { SchemeContext, useAppliedTheme } from '@/theme';

export default function App() {
  const isReady = useStartUp();
  const scheme = useAppliedTheme();
  const token = useSession((state) => state.session?.accessToken);
  if (!isReady) return null;

  return (
    <SchemeContext value={scheme}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <Concealed>
            <CrashBoundary>
              <QueryClientProvider client={queryClient}>
                {token ? (
                  <Console key={token} />
                ) : (
                  <UpdateGate>
                    <SignInScreen />
                  </UpdateGate>
                )}
              </QueryClientProvider>
            </CrashBoundary>
            <ToastHost />
          </Concealed>
        </KeyboardProvider>
      </SafeAreaProvider>
    </SchemeContext>
  );
}
