import {musterCombatants} from 'rules/combatants';
import Refusal from 'rules/Refusal';
import {awardXp} from 'rules/xpAward';
import {carryHpChange, lastUsedChange} from 'store/parties/partiesQueries';
import {selectSettings} from 'store/settings/settingsSelectors';
import {treasureChange} from 'store/treasure/treasureQueries';
import {editEncounter} from './editEncounter';

const readMonsterGroups = async (db, {id, monsters}) => {
  const statBlocks = await db.select(
    'monsters',
    'WHERE id IN (SELECT monsterId FROM encounterMonsters WHERE encounterId = ?)',
    [id],
  );
  return monsters.map(({monsterId, count}) => ({
    monster: statBlocks.find(monster => monster.id === monsterId),
    count,
  }));
};

/** A fight that has already started is left as it is. */
export const startFight = encounterId =>
  editEncounter(encounterId, async (encounter, job) => {
    const {status, party, partyId} = encounter;
    if (status !== 'draft') {
      return [];
    }
    const monsters = await readMonsterGroups(job.db, encounter);
    if (party.length === 0 || monsters.length === 0) {
      throw new Refusal('A fight needs a party member and a monster');
    }
    const {rollHitPoints} = selectSettings(job.getState());
    const combatants = musterCombatants({party, monsters, rollHitPoints}, job);
    return [
      {table: 'encounters', patch: {id: encounterId, status: 'active'}},
      {
        table: 'combatants',
        put: combatants.map(combatant => ({...combatant, encounterId})),
      },
      ...(partyId ? [lastUsedChange(partyId)] : []),
    ];
  });

/** Awards the XP, carries the players' wounds onward, and keeps any treasure. */
export const completeFight = (encounterId, treasure) =>
  editEncounter(encounterId, async (_, {db, newId}) => {
    const combatants = await db.select('combatants', 'WHERE encounterId = ?', [
      encounterId,
    ]);
    const players = combatants.filter(({kind}) => kind === 'player');
    return [
      {
        table: 'encounters',
        patch: {
          id: encounterId,
          status: 'completed',
          xpAward: awardXp(combatants),
        },
      },
      // The log stays to be read, but a finished fight can't be undone.
      {
        sql: 'UPDATE fightLog SET undo = NULL WHERE encounterId = ?',
        params: [encounterId],
      },
      ...players.map(carryHpChange),
      ...(treasure ? [treasureChange(encounterId, treasure, newId)] : []),
    ];
  });
