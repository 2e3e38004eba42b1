import {TRACKER_ID, trackerFight} from 'rules/tracker';
import {effectChanges, readEffects} from 'store/combat/effectQueries';

export const readTracker = async db => {
  const stored = await db.get('playerTracker', TRACKER_ID);
  const effectsOf = await readEffects(db, null);
  return trackerFight({...stored, effects: effectsOf(TRACKER_ID)});
};

export const trackerChanges = (before, after) => {
  const [player] = after.combatants;
  return [
    {
      table: 'playerTracker',
      put: [{...player, characterName: player.displayName, round: after.round}],
    },
    ...effectChanges(before, after, {
      encounterId: null,
      ownerType: 'playerTracker',
    }),
  ];
};
