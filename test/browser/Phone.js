const NEARBY = 48;
const PAUSE_MS = 400;

/** Uses the preview as a person would, and counts their taps and typed values. */
class Phone {
  inputs = {taps: 0, values: 0};
  place = {x: 0, y: 0};

  constructor(page) {
    this.page = page;
  }

  find(name, role = 'button') {
    return this.page.getByRole(role, {name, exact: true});
  }

  text(text) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  async tap(name, role) {
    this.inputs.taps++;
    await this.press(this.find(name, role));
  }

  /** Two presses in one place would be a double tap, so a person's pause comes between. */
  async press(control) {
    await control.click({trial: true});
    const {x, y, width, height} = await control.boundingBox();
    const place = {x: x + width / 2, y: y + height / 2};
    if (Math.hypot(place.x - this.place.x, place.y - this.place.y) < NEARBY) {
      await this.page.waitForTimeout(PAUSE_MS);
    }
    this.place = place;
    await control.click();
  }

  /** A field that does not have the focus costs a tap as well. */
  async type(label, value) {
    const field = this.find(label, 'textbox');
    if (!(await field.evaluate(input => input === document.activeElement))) {
      await this.tap(label, 'textbox');
    }
    this.inputs.values++;
    await field.fill(String(value));
  }

  async typeOnPad(number) {
    this.inputs.values++;
    for (const digit of String(number)) {
      await this.press(this.find(digit));
    }
  }

  /** The inputs that a job takes. */
  async count(job) {
    this.inputs = {taps: 0, values: 0};
    await job();
    return {...this.inputs};
  }

  async chooseFile(name, text) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Import from file');
    await (
      await chooser
    ).setFiles({name, mimeType: 'application/json', buffer: Buffer.from(text)});
  }

  /** Imports these records, and ends on the Encounters tab. */
  async restore(records) {
    await this.tap('Settings', 'tab');
    await this.chooseFile(
      'backup.json',
      JSON.stringify({format: 1, ...records}),
    );
    await this.text(/ imported, 0 skipped$/).waitFor();
    await this.tap('Done');
    await this.tap('Encounters', 'tab');
  }
}

module.exports = {Phone};
