import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import type { Services } from '@/lib/services';
import { RuntimeProvider } from './RuntimeProvider';

const routeContext = require.context('../app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <RuntimeProvider services={services}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
}
