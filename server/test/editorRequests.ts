import { createEditor } from '@server/lib/auth/editorAccounts';
import { requestJson } from './requests';

export const ANNA = { name: 'Anna Berger', email: 'anna@example.com', password: 'anna-password' };
export const BERND = { name: 'Bernd Huber', email: 'bernd@example.com', password: 'b-password' };

export function requestSignIn({ email, password }, headers = {}) {
  return requestJson('POST', '/admin/auth/sign-in/email', { json: { email, password }, headers });
}

/** Creates and signs in an editor. `request` sends JSON to a path under `/admin` as that editor. */
export async function signInNewEditor(editor = ANNA) {
  await createEditor(editor, editor.password);
  const [cookie] = (await requestSignIn(editor)).headers.getSetCookie()[0].split(';');
  return {
    cookie,
    request: (method, path, json, headers) =>
      requestJson(method, `/admin${path}`, { json, headers: { Cookie: cookie, ...headers } }),
  };
}
