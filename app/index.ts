import { registerRootComponent } from 'expo';
import { startCrashReports } from '@/services/crash-reports';
import App from './App';

startCrashReports();
registerRootComponent(App);
