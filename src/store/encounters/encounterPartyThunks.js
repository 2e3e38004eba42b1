import {nextPosition} from 'rules/nextPosition';
import {
  characterChanges,
  enlistChange,
  longRestChange,
  readParty,
  lastUsedChange,
} from 'store/parties/partiesQueries';
import {editDraft} from './editEncounter';

export const addMember = (encounterId, values) =>
  editDraft(encounterId, ({party}, {newId}) => [
    {
      table: 'partyMembers',
      put: [
        {...values, id: newId(), encounterId, position: nextPosition(party)},
      ],
    },
  ]);

/** A member from a saved party is edited there, and so in all of its drafts. */
export const editMember = ({id, encounterId, characterId}, values) =>
  editDraft(encounterId, () =>
    characterId
      ? characterChanges(characterId, values)
      : [{table: 'partyMembers', patch: {id, ...values}}],
  );

export const removeMember = ({id, encounterId}) =>
  editDraft(encounterId, () => [{table: 'partyMembers', remove: [id]}]);

/** Leaves one of the saved party out of this encounter, or brings them back. */
export const toggleAttendance = (encounterId, character) =>
  editDraft(encounterId, ({party}, {newId}) => {
    const member = party.find(({characterId}) => characterId === character.id);
    return [
      member
        ? {table: 'partyMembers', remove: [member.id]}
        : enlistChange(encounterId, [character], newId),
    ];
  });

/** Swaps the saved party for another, or for none. Members typed in by hand stay. */
export const chooseParty = (encounterId, partyId) =>
  editDraft(encounterId, async (encounter, {db, newId}) => {
    if (partyId === encounter.partyId) {
      return [];
    }
    const chosen = await readParty(db, partyId);
    const leaving = encounter.party.filter(({characterId}) => characterId);
    return [
      {table: 'encounters', patch: {id: encounterId, partyId}},
      {table: 'partyMembers', remove: leaving.map(({id}) => id)},
      ...(chosen
        ? [
            enlistChange(encounterId, chosen.characters, newId),
            lastUsedChange(partyId),
          ]
        : []),
    ];
  });

export const saveAsParty = (encounterId, {name}) =>
  editDraft(encounterId, ({party}, {now, newId}) => {
    const partyId = newId();
    const characters = party.map((member, position) => ({
      ...member,
      id: newId(),
      partyId,
      position,
    }));
    return [
      {table: 'parties', put: [{id: partyId, name, updatedAt: now()}]},
      {table: 'characters', put: characters},
      {table: 'encounters', patch: {id: encounterId, partyId}},
      {table: 'partyMembers', remove: party.map(({id}) => id)},
      enlistChange(encounterId, characters, newId),
      lastUsedChange(partyId),
    ];
  });

export const restBeforeEncounter = encounterId =>
  editDraft(encounterId, ({partyId}) => [longRestChange(partyId)]);
