const {AxeBuilder} = require('@axe-core/playwright');
const {test, expect} = require('./fixtures');
const referenceTours = require('./tours/reference');
const tableTours = require('./tours/table');

const DEVICES = {
  'phone-light': {viewport: {width: 390, height: 844}, colorScheme: 'light'},
  'small-dark': {viewport: {width: 320, height: 640}, colorScheme: 'dark'},
  'tablet-light': {viewport: {width: 820, height: 1180}, colorScheme: 'light'},
};

// The checks that carry over to a phone: names and contrast.
const ACCESS_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

// Sheets slide and lists scroll for less than this.
const STILL_MS = 500;

/** Runs in the page: text that is cut off sideways, or is not in Poppins. */
const findBadText = () =>
  [
    ...document.querySelectorAll(
      '#phone [dir="auto"], #phone input[type="text"]',
    ),
  ]
    .filter(element => element.checkVisibility())
    .filter(element => {
      const isCutOff =
        element.tagName !== 'INPUT' &&
        element.scrollWidth > element.clientWidth + 1;
      return (
        isCutOff || !getComputedStyle(element).fontFamily.startsWith('Poppins')
      );
    })
    .map(element => element.textContent);

for (const [device, options] of Object.entries(DEVICES)) {
  test.describe(device, () => {
    test.use(options);

    for (const [title, tour] of Object.entries({
      ...tableTours,
      ...referenceTours,
    })) {
      test(`${title}: every screen is named, legible and whole`, async ({
        phone,
        page,
      }) => {
        await tour(phone, async screen => {
          await page.waitForTimeout(STILL_MS);
          await page.screenshot({
            path: `build/screens/${device}/${screen}.png`,
          });
          const {violations} = await new AxeBuilder({page})
            .setLegacyMode()
            .withRules(ACCESS_RULES)
            .analyze();
          const faults = violations.flatMap(({nodes}) =>
            nodes.map(({html, failureSummary}) => `${failureSummary} ${html}`),
          );

          expect.soft(faults, screen).toEqual([]);
          expect.soft(await page.evaluate(findBadText), screen).toEqual([]);
        });
      });
    }
  });
}
