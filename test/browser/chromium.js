const {existsSync} = require('node:fs');
const {delimiter, join} = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = process.env.PATH.split(delimiter)
  .flatMap(folder => NAMES.map(name => join(folder, name)))
  .find(existsSync);

const executablePath = process.env.CHROMIUM ?? onPath;
if (!executablePath) {
  throw new Error(
    'Chromium was not found. Put it on PATH, or set CHROMIUM to its path.',
  );
}

module.exports = {launchOptions: {executablePath}};
