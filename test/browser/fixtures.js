const {test: base, expect} = require('@playwright/test');
const {Phone} = require('./Phone');

/** `phone` is a fresh install. A console error or a call to another host fails the test. */
const test = base.extend({
  phone: async ({page, baseURL}, provide) => {
    const faults = [];
    page.on(
      'console',
      message => message.type() === 'error' && faults.push(message.text()),
    );
    page.on('pageerror', error => faults.push(error.message));
    page.on(
      'request',
      request => request.url().includes(baseURL) || faults.push(request.url()),
    );
    await page.goto('/');
    await page.getByRole('tablist').waitFor();

    await provide(new Phone(page));

    expect(faults).toEqual([]);
  },
});

const PARTY = [
  {name: 'Mira', level: 3, maxHp: 24, ac: 15},
  {name: 'Torvald', level: 3, maxHp: 31, ac: 18},
  {name: 'Sable', level: 3, maxHp: 21, ac: 14},
  {name: 'Ondry', level: 3},
];

const entries = monsters =>
  Object.entries(monsters).map(([slug, count]) => ({
    monsterId: `srd-${slug}`,
    count,
  }));

/** A draft for PARTY, as a backup holds it. `monsters` are counts by bundled slug. */
const draft = (name, monsters) => ({
  name,
  party: PARTY,
  monsters: entries(monsters),
});

module.exports = {test, expect, PARTY, draft};
