import { createMockReportApi } from './mockReportApi';
import { createTestServices, renderApp } from './renderApp';

/** Opens the Report tab at 07:31 in Vienna, with the location permission unless it is overridden. */
export async function renderReportScreen({
  locationPermission = 'granted',
  microphonePermission = {},
  receiver = {},
} = {}) {
  jest.useFakeTimers({ now: new Date('2027-03-01T06:31:00Z') });
  const api = createMockReportApi();
  const services = createTestServices();
  services.locationService.permission.setState({ state: locationPermission });
  services.locationService.receiver.setState(receiver);
  services.voiceRecorder.permission.setState(microphonePermission);
  return { ...(await renderApp({ initialUrl: '/report', api, services })), server: api.server };
}
