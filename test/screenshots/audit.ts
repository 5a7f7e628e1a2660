import axe from 'axe-core';

const CONTROL_SELECTOR =
  'input, textarea, select, button, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';

/** Runs in the page. */
function findLayoutProblems(controlSelector) {
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const describeElement = (element) => element.ariaLabel || element.textContent.slice(0, 60);

  const smallControls = [...document.querySelectorAll(controlSelector)]
    .filter((element) => isShown(element) && Math.min(element.offsetWidth, element.offsetHeight) < 44)
    .map((element) => `target under 44 points: ${describeElement(element)}`);

  const texts = [...document.querySelectorAll('div[dir=auto], h1')].filter(isShown);
  const rawKeys = texts
    .filter(
      (element) =>
        /^[a-z]+(\.[a-zA-Z_]+)+$|\{\{|undefined|NaN|^[a-z]+_[a-z_]+$/.test(element.textContent) &&
        !/\.(csv|pdf)$/.test(element.textContent),
    )
    .map((element) => `raw key or code: ${describeElement(element)}`);

  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const offScreenTexts = texts
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < 0 || right > window.innerWidth) && !scrollsSideways(element);
    })
    .map((element) => `text off the screen: ${describeElement(element)}`);

  const isTooNarrow = (element) => element.scrollWidth > element.clientWidth + 1;
  const overflowingTexts = texts
    .filter((element) => isTooNarrow(element) && getComputedStyle(element).textOverflow !== 'ellipsis')
    .map((element) => `text wider than its box: ${describeElement(element)}`);

  const canvas = document.createElement('canvas').getContext('2d');
  const clippedInputs = [...document.querySelectorAll('input:not([type=password])')]
    .filter((input) => {
      const { fontSize, fontFamily } = getComputedStyle(input);
      canvas.font = `${fontSize} ${fontFamily}`;
      return isShown(input) && canvas.measureText(input.value || input.placeholder).width > input.clientWidth;
    })
    .map((input) => `clipped input: ${describeElement(input)}`);

  return [...smallControls, ...rawKeys, ...offScreenTexts, ...overflowingTexts, ...clippedInputs];
}

export function auditLayout(page) {
  return page.evaluate(findLayoutProblems, CONTROL_SELECTOR);
}

/** Lists axe's serious and critical findings. */
export async function auditAccessibility(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'], preload: false }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].failureSummary.replace(/\s+/g, ' ').slice(0, 200)} ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)}`,
    );
}
