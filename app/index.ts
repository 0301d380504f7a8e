import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { startCrashReports } from '@/services/crash-reports';
import App from './App';

startCrashReports();
void preventAutoHideAsync();
registerRootComponent(App);
