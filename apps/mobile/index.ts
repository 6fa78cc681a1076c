import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startCrashReports } from './src/platform/crash-reports';
// The system wakes the location task with no screen, so it is defined as the bundle loads.
import './src/tracking/task';

void startCrashReports();
registerRootComponent(App);
