import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { App } from './components/App';
import { createNativeServices } from './lib/native';
import { initializeLocationTask } from './lib/native/locationTask';

void preventAutoHideAsync();
initializeLocationTask();
const services = createNativeServices();

function NativeApp(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(NativeApp);
