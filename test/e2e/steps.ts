import { readFile } from 'node:fs/promises';
import { createImage } from '../support/factories';

/** Signs in, then opens `path` through the browser's history, which saves a second start of the app. */
export async function openScreen(app, seller, path) {
  await app.signIn(seller.credentials);
  await app.page.waitForURL((url) => url.pathname === '/');
  await app.page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Presses buttons in order. Each is named by its translation key. */
export async function pressButtons(app, ...labelKeys) {
  for (const labelKey of labelKeys) await app.getButton(app.t(labelKey)).click();
}

/** `values` maps the translation key of a field's label to its text. */
export async function fillFields(app, values) {
  for (const [labelKey, text] of Object.entries(values)) await app.getField(app.t(labelKey)).fill(text);
}

export function getQuantityField(app, name) {
  return app.getField(`${app.t('productFields.quantity')}: ${name}`);
}

/** A toast, a field error or an error notice. */
export function getAlert(app, text) {
  return app.page.getByRole('alert').filter({ hasText: text, visible: true });
}

/** The tile of an import or a bulk edit that shows `count` above its label. */
export function getStat(app, labelKey, count) {
  return app.page.getByText(`${count}${app.t(labelKey)}`, { exact: true });
}

export async function chooseFile(app, buttonKey, file) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), pressButtons(app, buttonKey)]);
  await chooser.setFiles(file);
}

/** Expects the sheet of file sources to be open. */
export async function chooseLibraryPhoto(app) {
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await createImage() };
  await chooseFile(app, 'media.chooseFromLibrary', photo);
  await app.getButton(app.t('media.chooseFromLibrary')).waitFor({ state: 'hidden' });
}

export async function downloadFile(app, button) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export function getPrintedDocument(app) {
  return app.page.locator('iframe').contentFrame().locator('body');
}

export function readOrder(seller, order) {
  return seller.callRoute('getOrder', { id: order.id });
}
