import { fileURLToPath } from 'node:url';
import { getPrintedDocument } from '../e2e/steps';
import { PHONE_VIEWPORT } from '../support/browser';
import { auditAccessibility, auditLayout } from './audit';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const SMALL_VIEWPORT = { width: 360, height: 640 };
const A4_VIEWPORT = { width: 794, height: 1123 };

const VARIANTS = [
  { name: 'navy-390', colorScheme: 'dark', viewport: PHONE_VIEWPORT, audit: auditAccessibility },
  { name: 'light-390', colorScheme: 'light', viewport: PHONE_VIEWPORT, audit: auditAccessibility },
  { name: 'light-360', colorScheme: 'light', viewport: SMALL_VIEWPORT },
  { name: 'navy-360', colorScheme: 'dark', viewport: SMALL_VIEWPORT, audit: auditLayout },
  {
    name: 'navy-large-text',
    colorScheme: 'dark',
    viewport: PHONE_VIEWPORT,
    textSize: '200%',
    audit: auditLayout,
  },
  // Last, because a screen that fits its height loses the scroll position.
  { name: 'navy-tablet', colorScheme: 'dark', viewport: { width: 1024, height: 1366 } },
];

/** Runs in the page, and does what the browser's text-size setting does. */
function setTextSize(textSize) {
  document.documentElement.style.fontSize = textSize;
}

/** Saves every variant of what the page shows, and resolves with the problems that the audits find. */
async function captureVariants(page, language, sceneName) {
  const problems = [];
  for (const { name, colorScheme, viewport, audit, textSize = '100%' } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.evaluate(setTextSize, textSize);
    await page.waitForTimeout(200);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${language}-${name}/${sceneName}.png` });
    for (const problem of (await audit?.(page)) ?? []) problems.push(`${sceneName} (${name}): ${problem}`);
  }
  return problems;
}

/** Saves what the button `buttonKey` at `path` prints, and resolves with the pixels by which it is wider than A4. */
export async function capturePrintedDocument(app, language, [name, path, buttonKey]) {
  await app.openPath(path);
  await app.getButton(app.t(buttonKey)).click();
  const html = await getPrintedDocument(app)
    .filter({ has: app.page.locator('table') })
    .evaluate((body) => body.parentElement.outerHTML);
  const page = await app.page.context().newPage();
  await page.setViewportSize(A4_VIEWPORT);
  await page.setContent(`<!doctype html>${html}`);
  await page.addStyleTag({ content: 'html { padding: 14mm }' });
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${language}-print/${name}.png` });
  const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  await page.close();
  return contentWidth - A4_VIEWPORT.width;
}

/**
 * A scene is `[name, path, ...steps]`. A step is the label of a button to press, or a function.
 * SCENES, a regular expression, limits the run to the scenes whose names match.
 */
export async function captureScenes(app, language, groupName, scenes) {
  const problems = [];
  for (const [name, path, ...steps] of scenes) {
    const sceneName = `${groupName}-${name}`;
    if (!new RegExp(process.env.SCENES ?? '').test(sceneName)) continue;
    await app.page.setViewportSize(PHONE_VIEWPORT);
    await app.openPath(path);
    await app.page.getByRole('main').waitFor();
    const skeletons = app.getAllByTestId('skeleton');
    if (groupName !== 'loading') await skeletons.first().waitFor({ state: 'hidden' });
    for (const step of steps) await (typeof step === 'string' ? app.getButton(step).click() : step());
    // Lets the data, the photos and the entrance settle.
    await app.page.waitForTimeout(1200);
    problems.push(...(await captureVariants(app.page, language, sceneName)));
  }
  return problems;
}
