import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { PermissionState } from '../services/common';
import { useRuntime } from './useRuntime';

interface Permission {
  /** Undefined until the first reading. It is read again on each return to the foreground. */
  state: PermissionState | undefined;
  /** Shows the system prompt if it can still appear. */
  requestPermission(): Promise<PermissionState>;
  /** Shows the system prompt, or the system settings once the prompt can no longer appear. */
  requestOrOpenSettings(): Promise<void>;
}

export function usePermission(
  serviceName: 'locationService' | 'pushGateway' | 'voiceRecorder',
): Permission {
  const { services, pushRegistration } = useRuntime();
  const service = serviceName === 'pushGateway' ? pushRegistration : services[serviceName];
  const queryClient = useQueryClient();
  const queryKey = ['permission', serviceName];
  const { data: state } = useQuery({
    queryKey,
    queryFn: () => service.getPermission(),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<PermissionState> {
    const newState = await service.requestPermission();
    queryClient.setQueryData(queryKey, newState);
    return newState;
  }

  async function requestOrOpenSettings(): Promise<void> {
    if (state === 'blocked') await services.openSystemSettings();
    else await requestPermission();
  }

  return { state, requestPermission, requestOrOpenSettings };
}
