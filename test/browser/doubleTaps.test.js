const {test, expect, draft} = require('./fixtures');

test.use({hasTouch: true});

// The second tap comes once the screen has changed, but is stamped 200 ms after the first.
const doubleTap = async (page, control) => {
  await control.click({trial: true});
  const box = await control.boundingBox();
  const place = {
    x: box.x + box.width / 2,
    y: box.y + box.height / 2,
    button: 'left',
    clickCount: 1,
  };
  const devTools = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.2]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await devTools.send('Input.dispatchMouseEvent', {
        ...place,
        type,
        timestamp,
      });
    }
    await page.waitForTimeout(600);
  }
};

test.beforeEach(({phone}) =>
  phone.restore({encounters: [draft('The ford', {orc: 1, wolf: 1})]}),
);

test('a touch on a row presses nothing on the screen that it opens', async ({
  phone,
  page,
}) => {
  await phone.find(/^The ford/).tap();
  await phone.find('Add member').waitFor();
  await page.waitForTimeout(600);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a second tap does not reach the screen that the first opened', async ({
  phone,
  page,
}) => {
  await phone.tap(/^The ford/);

  await doubleTap(page, phone.find('Start combat'));

  await expect(phone.find('Previous turn')).toBeDisabled();
});

test('a second tap does not answer the question that the first asked', async ({
  phone,
  page,
}) => {
  await phone.tap('Settings', 'tab');

  await doubleTap(page, phone.find('Delete all user data'));

  await expect(phone.find('Delete everything')).toBeVisible();
});

test('a second tap does not remove the row that moved up', async ({
  phone,
  page,
}) => {
  await phone.tap(/^The ford/);

  await doubleTap(page, phone.find('One fewer Orc'));

  await expect(phone.find('Wolf')).toBeVisible();
  await expect(phone.find('Orc')).toBeHidden();
});

test('a second tap on the same stepper counts', async ({phone, page}) => {
  await phone.tap(/^The ford/);

  await doubleTap(page, phone.find('One more Orc'));

  await expect(phone.text(/^350 XP/)).toBeVisible();
});
