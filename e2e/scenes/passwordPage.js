import { waitForPasswordLink } from '../support/auth';
import { SERVER_URL } from '../support/environment';
import { waitForEmail } from '../support/server';
import { getAppLanguage } from '../support/translations';

/** Resolves with a reset link whose email and page are in the language of the browser. */
async function requestLink({ page, api, user }) {
  await api.patch('/me', { locale: getAppLanguage(await page.evaluate(() => navigator.language)) });
  await api.post('/auth/reset', { email: user.email });
  return waitForPasswordLink(user);
}

async function submitPassword(scene, password, resultRole) {
  const { page } = scene;
  const link = await requestLink(scene);
  await page.goto(link);
  await page.locator('#password').fill(password);
  await page.getByRole('button').click();
  await page.getByRole(resultRole).waitFor();
  return link;
}

const savePassword = (scene) => submitPassword(scene, 'walnut ferry orbit 61', 'status');

export default [
  {
    name: 'email',
    async show(scene) {
      await requestLink(scene);
      await scene.page.goto('about:blank');
      await scene.page.setContent((await waitForEmail(scene.user.email)).html);
    },
  },
  { name: 'form', show: async (scene) => scene.page.goto(await requestLink(scene)) },
  { name: 'invalid', show: (scene) => submitPassword(scene, 'password123', 'alert') },
  { name: 'saved', show: savePassword },
  { name: 'link-used', show: async (scene) => scene.page.goto(await savePassword(scene)) },
  { name: 'link-invalid', show: ({ page }) => page.goto(`${SERVER_URL}/password?token=A`) },
].map((scene) => ({ ...scene, isIsolated: true }));
