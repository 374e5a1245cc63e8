import { Linking } from 'react-native';
import { pressControl, renderApp } from '../renderApp';

it("opens the operator's privacy policy from About", async () => {
  Object.assign(process.env, { EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://newspaper.test/privacy' });
  await renderApp({ initialUrl: '/about' });

  await pressControl('Privacy policy');

  expect(Linking.openURL).toHaveBeenCalledWith('https://newspaper.test/privacy');
});
