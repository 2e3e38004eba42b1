import {MAX_LEVEL} from 'rules/limits';
import {nextPosition} from 'rules/nextPosition';
import {databaseJob} from 'store/databaseJob';
import {
  FOLLOW_IN_DRAFTS,
  characterChanges,
  enlistChange,
  leaveDraftsChange,
  longRestChange,
  readDraftIdsOf,
  readParties,
  readParty,
} from './partiesQueries';

const editParty = (id, changesFor) =>
  databaseJob(async job => {
    await job.db.write([
      ...(await changesFor(job)),
      {table: 'parties', patch: {id, updatedAt: job.now()}},
    ]);
  });

export const loadParties = () => databaseJob(({db}) => readParties(db));

export const loadParty = id => databaseJob(({db}) => readParty(db, id));

/** Gives the new party's id. */
export const createParty = ({name}) =>
  databaseJob(async ({db, now, newId}) => {
    const party = {id: newId(), name, updatedAt: now()};
    await db.write([{table: 'parties', put: [party]}]);
    return party.id;
  });

export const renameParty = (id, {name}) =>
  editParty(id, () => [{table: 'parties', patch: {id, name}}]);

/** Its encounters keep their members, as a one-off party. */
export const deleteParty = id =>
  databaseJob(({db}) => db.write([{table: 'parties', remove: [id]}]));

export const addCharacter = (partyId, values) =>
  editParty(partyId, async ({db, newId}) => {
    const {characters} = await readParty(db, partyId);
    const character = {
      ...values,
      id: newId(),
      partyId,
      position: nextPosition(characters),
    };
    const draftIds = await readDraftIdsOf(db, partyId);
    return [
      {table: 'characters', put: [character]},
      ...draftIds.map(draftId => enlistChange(draftId, [character], newId)),
    ];
  });

export const editCharacter = ({id, partyId}, values) =>
  editParty(partyId, () => characterChanges(id, values));

export const removeCharacter = ({id, partyId}) =>
  editParty(partyId, () => [
    leaveDraftsChange(id),
    {table: 'characters', remove: [id]},
  ]);

export const levelUpParty = id =>
  editParty(id, () => [
    {
      sql: 'UPDATE characters SET level = min(level + 1, ?) WHERE partyId = ?',
      params: [MAX_LEVEL, id],
    },
    FOLLOW_IN_DRAFTS,
  ]);

export const restParty = id => editParty(id, () => [longRestChange(id)]);
