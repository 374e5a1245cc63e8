import { router } from 'expo-router';

export function openWebcam(webcamId: string): void {
  router.navigate({ pathname: '/webcam/[id]', params: { id: webcamId } });
}

export function openWebcamGrid(): void {
  router.navigate('/webcams');
}
