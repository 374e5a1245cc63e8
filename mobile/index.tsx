import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { App } from './components/App';
import { createNativeServices } from './lib/native';
import { createRootMountHandler } from './lib/native/activityReload';
import { initializeLocationTask } from './lib/native/locationTask';

void preventAutoHideAsync();
initializeLocationTask();
const services = createNativeServices();
const handleRootMount = createRootMountHandler();

function NativeApp(): ReactNode {
  useEffect(() => handleRootMount(), []);
  return <App services={services} />;
}

registerRootComponent(NativeApp);
