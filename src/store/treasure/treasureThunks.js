import {rollTreasure} from 'rules/treasure';
import {databaseJob} from 'store/databaseJob';
import {editEncounter} from 'store/encounters/editEncounter';
import {treasureChange} from './treasureQueries';

export const generateTreasure = ({kind, crBand}) =>
  databaseJob(async ({db, random}) => {
    const items = await db.query('SELECT id, name, rarity FROM items');
    return rollTreasure({kind, crBand, items}, random);
  });

export const saveTreasure = (encounterId, treasure) =>
  editEncounter(encounterId, (_, {newId}) => [
    treasureChange(encounterId, treasure, newId),
  ]);

export const removeTreasure = ({id, encounterId}) =>
  editEncounter(encounterId, () => [{table: 'treasure', remove: [id]}]);
