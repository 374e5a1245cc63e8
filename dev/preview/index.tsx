import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '@/components/App';
import './preview.css';
import { createPreviewServices } from './previewServices';
import { PreviewShell } from './PreviewShell';

const MAX_PHONE_WIDTH = 600;

// A desktop window shows the controls beside a frame, which loads this entry at a phone's width.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(PreviewShell);
} else {
  const services = createPreviewServices();
  window.fakeServices = services;
  registerRootComponent(() => <App services={services} />);
}
