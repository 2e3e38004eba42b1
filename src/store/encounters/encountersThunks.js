import {copyTitle} from 'rules/copyTitle';
import {databaseJob} from 'store/databaseJob';
import {enlistChange, readLastUsedParty} from 'store/parties/partiesQueries';
import {editEncounter, publishEncounter} from './editEncounter';
import {
  readDefaultName,
  readEncounterNames,
  readEncounter,
  readEncounterSummaries,
} from './encountersQueries';

const draftChange = (fields, createdAt) => ({
  table: 'encounters',
  put: [
    {
      notes: '',
      ...fields,
      status: 'draft',
      round: 1,
      createdAt,
      updatedAt: createdAt,
    },
  ],
});

export const loadEncounters = page =>
  databaseJob(({db}) => readEncounterSummaries(db, page));

export const loadEncounterNames = which =>
  databaseJob(({db}) => readEncounterNames(db, which));

export const loadEncounter = id =>
  databaseJob(job => publishEncounter(job, id));

/** A draft with the party last used, and one of a monster if given. Gives its id. */
export const createEncounter = ({monsterId} = {}) =>
  databaseJob(async ({db, now, newId}) => {
    const id = newId();
    const party = await readLastUsedParty(db);
    const name = await readDefaultName(db);
    const entry = {
      id: newId(),
      encounterId: id,
      position: 0,
      monsterId,
      count: 1,
    };
    await db.write([
      draftChange({id, name, partyId: party?.id}, now()),
      enlistChange(id, party?.characters ?? [], newId),
      {table: 'encounterMonsters', put: monsterId ? [entry] : []},
    ]);
    return id;
  });

export const duplicateEncounter = originalId =>
  databaseJob(async ({db, now, newId}) => {
    const {name, notes, partyId, party, monsters, savedParty} =
      await readEncounter(db, originalId);
    const id = newId();
    const copy = record => ({...record, id: newId(), encounterId: id});
    // A draft follows its saved party, which may have levelled up since.
    const upToDate = member => ({
      ...member,
      ...savedParty?.characters.find(
        character => character.id === member.characterId,
      ),
    });
    await db.write([
      draftChange({id, name: copyTitle(name), notes, partyId}, now()),
      {table: 'partyMembers', put: party.map(upToDate).map(copy)},
      {table: 'encounterMonsters', put: monsters.map(copy)},
    ]);
    return id;
  });

/** Saves a `name` or `notes`. */
export const saveEncounterText = (id, values) =>
  editEncounter(id, () => [{table: 'encounters', patch: {id, ...values}}]);

export const deleteEncounter = id =>
  databaseJob(({db}) => db.write([{table: 'encounters', remove: [id]}]));
