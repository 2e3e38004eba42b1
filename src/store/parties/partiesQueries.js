import {settingsChange} from 'store/settings/settingsQueries';

const IN_A_DRAFT =
  "encounterId IN (SELECT id FROM encounters WHERE status = 'draft')";

export const readParties = async db => {
  const parties = await db.select('parties', 'ORDER BY name COLLATE NOCASE');
  const characters = await db.select('characters', 'ORDER BY position');
  return parties.map(party => ({
    ...party,
    characters: characters.filter(({partyId}) => partyId === party.id),
  }));
};

/** A saved party with its `characters`, or null. */
export const readParty = async (db, id) => {
  const party = await db.get('parties', id);
  return (
    party && {
      ...party,
      characters: await db.select(
        'characters',
        'WHERE partyId = ? ORDER BY position',
        [id],
      ),
    }
  );
};

/** The party last used or, failing that, the one last edited. */
export const readLastUsedParty = async db => {
  const lastUsed = await db.get('settings', 'lastPartyId');
  const [party] = await db.select(
    'parties',
    'ORDER BY id IS ? DESC, updatedAt DESC LIMIT 1',
    [lastUsed?.value ?? null],
  );
  return party ? readParty(db, party.id) : null;
};

export const readDraftIdsOf = async (db, partyId) => {
  const rows = await db.query(
    "SELECT id FROM encounters WHERE status = 'draft' AND partyId = ?",
    [partyId],
  );
  return rows.map(({id}) => id);
};

export const lastUsedChange = lastPartyId => settingsChange({lastPartyId});

/** Puts characters into an encounter as its members. */
export const enlistChange = (encounterId, characters, newId) => ({
  table: 'partyMembers',
  put: characters.map(character => ({
    ...character,
    id: newId(),
    encounterId,
    characterId: character.id,
  })),
});

/** Drafts follow their saved party. Running and finished fights stay as they were. */
export const FOLLOW_IN_DRAFTS = {
  sql: `UPDATE partyMembers SET (name, level, maxHp, ac, dexMod) =
      (SELECT name, level, maxHp, ac, dexMod FROM characters WHERE id = characterId)
    WHERE characterId IS NOT NULL AND ${IN_A_DRAFT}`,
};

export const characterChanges = (id, values) => [
  {table: 'characters', patch: {id, ...values}},
  // Carried HP that reach the new maximum are no wound any more.
  {
    sql: 'UPDATE characters SET currentHp = NULL WHERE id = ? AND currentHp >= ifnull(maxHp, 0)',
    params: [id],
  },
  FOLLOW_IN_DRAFTS,
];

export const leaveDraftsChange = characterId => ({
  sql: `DELETE FROM partyMembers WHERE characterId = ? AND ${IN_A_DRAFT}`,
  params: [characterId],
});

export const longRestChange = partyId => ({
  sql: 'UPDATE characters SET currentHp = NULL WHERE partyId = ?',
  params: [partyId],
});

/** Carries a player's wounds out of a fight, to the character they came from. */
export const carryHpChange = ({refId, currentHp, maxHp}) => {
  const carried = currentHp < maxHp ? currentHp : null;
  return {
    sql: `UPDATE characters SET currentHp = iif(? < maxHp, ?, NULL)
      WHERE id = (SELECT characterId FROM partyMembers WHERE id = ?)`,
    params: [carried, carried, refId],
  };
};
