import { createRequire } from 'node:module';

// The app's workspace is CommonJS.
const { i18n } = createRequire(import.meta.url)('../../mobile/locales/i18n.ts');

/** Drives the app as a seller does, by the labels of one language. */
export function createAppPage(page, origin, language = 'ar') {
  const t = i18n.getFixedT(language);
  // Earlier screens stay in the page, hidden. A sheet or a dialog comes after the screen that it covers.
  const getTopmost = (locator) => locator.filter({ visible: true }).last();
  const getControl = (role, name) => getTopmost(page.getByRole(role, { name, exact: true }));
  const getButton = (name) => getControl('button', name);
  const getField = (label) => getTopmost(page.getByLabel(label, { exact: true }));
  const getTab = (name) => page.getByRole('tab', { name: t(`tabs.${name}`) });

  async function submitSignIn({ email, password }) {
    await getField(t('auth.email')).fill(email);
    await getField(t('auth.password')).fill(password);
    await getButton(t('auth.signIn')).click();
    await getButton(t('auth.signIn')).waitFor({ state: 'hidden' });
  }

  return {
    page,
    t,
    getControl,
    getButton,
    getField,
    getTab,
    /** Leaves out what is typed in a field. */
    getText: (text) => getTopmost(page.getByText(text).and(page.locator(':not(textarea)'))),
    getAllByTestId: (testId) => page.getByTestId(testId).filter({ visible: true }),
    openPath: (path) => page.goto(origin + path),
    submitSignIn,
    /** For a browser in which the app has never run. */
    async signIn(credentials) {
      await page.goto(origin);
      if (language !== 'ar') await getButton(t(`languages.${language}`)).click();
      await submitSignIn(credentials);
    },
  };
}
