import {createHash} from 'node:crypto';
import {mkdirSync, writeFileSync} from 'node:fs';
import {buildConditions} from './conditions.mjs';
import {buildItems} from './items.mjs';
import {buildMonsters} from './monsters.mjs';
import {readSource} from './source.mjs';
import {buildSpells} from './spells.mjs';

const FOLDER = new URL('../../src/assets/content/', import.meta.url);

const source = await readSource();
const content = {
  monsters: buildMonsters(source.monsters),
  spells: buildSpells(source.spells),
  items: buildItems(source.items),
  conditions: buildConditions(source.conditions),
};

// The app seeds again whenever this changes.
const version = createHash('sha256')
  .update(JSON.stringify(content))
  .digest('hex');

mkdirSync(FOLDER, {recursive: true});
for (const [name, value] of Object.entries({...content, manifest: {version}})) {
  writeFileSync(new URL(`${name}.json`, FOLDER), JSON.stringify(value));
}
