import {addMonsters} from 'rules/roster';
import {CR_BANDS} from 'rules/treasure';
import * as actions from 'store/actions';
import * as selectors from 'store/selectors';
import {NAMES, randomAction} from 'test/randomAction';
import {anyEncounterId, anyMember, anyMonster} from './picks';

const editorOf = id => ({
  load: actions.loadEncounter(id),
  select: state => selectors.selectEncounter(state, id),
});

export const encounterList = async user => {
  const id = await anyEncounterId(user, ['draft', 'active', 'completed']);
  const monster = await anyMonster(user);
  return {
    load: actions.loadEncounters({}),
    offers: ({count}) => [
      actions.createEncounter(),
      actions.createEncounter({monsterId: monster.id}),
      id && actions.duplicateEncounter(id),
      // The more there are, the likelier a delete, which keeps the list short.
      ...(count > 3 ? Array(count).fill(actions.deleteEncounter(id)) : []),
    ],
  };
};

export const anyEditor = async user => {
  const {dispatch, any} = user;
  const id = await anyEncounterId(user, ['draft', 'active', 'completed']);
  const hoard = await dispatch(
    actions.generateTreasure({kind: 'hoard', crBand: any(CR_BANDS)}),
  );
  return (
    id && {
      ...editorOf(id),
      offers: ({status, treasure}) => [
        actions.saveEncounterText(id, {[any(['name', 'notes'])]: any(NAMES)}),
        actions.saveTreasure(id, hoard),
        treasure.length > 0 && actions.removeTreasure(any(treasure)),
        status === 'active' && actions.completeFight(id, any([null, hoard])),
      ],
    }
  );
};

export const draftEditor = async user => {
  const {dispatch, any} = user;
  const id = await anyEncounterId(user, ['draft']);
  const monster = await anyMonster(user);
  const otherParty = any([null, ...(await dispatch(actions.loadParties()))]);
  const offers = ({party, savedParty}) => {
    const member = any(party);
    const character = savedParty && any(savedParty.characters);
    return [
      actions.addMember(id, anyMember(user)),
      member && actions.editMember(member, anyMember(user)),
      member?.characterId === null && actions.removeMember(member),
      character && actions.toggleAttendance(id, character),
      actions.chooseParty(id, otherParty?.id ?? null),
      member && !savedParty && actions.saveAsParty(id, {name: any(NAMES)}),
      savedParty && actions.restBeforeEncounter(id),
      actions.stepMonsterCount(id, monster.id, any([-1, 1, 2])),
      actions.replaceMonsters(id, [{monster, count: 2}]),
      actions.startFight(id),
    ];
  };
  return id && {...editorOf(id), offers};
};

export const combat = async user => {
  const id = await anyEncounterId(user, ['active']);
  const monster = await anyMonster(user);
  return (
    id && {
      load: actions.loadFight(id),
      select: state => ({
        ...selectors.selectFight(state, id),
        // Those of monsters that have left stay in memory, unseen.
        statBlocks: null,
        lastAction: selectors.selectLastAction(state),
      }),
      offers: () => [
        ...Array(4).fill(
          actions.playFight(
            id,
            ...randomAction(
              selectors.selectFight(user.getState(), id),
              user.random,
            ),
          ),
        ),
        actions.playFight(id, addMonsters, {monster, count: 1}),
        actions.undoLastAction(id),
      ],
    }
  );
};

export const parties = user => ({
  load: actions.loadParties(),
  offers: all => {
    const party = user.any(all);
    const character = party && user.any(party.characters);
    const named = {name: user.any(NAMES)};
    return [
      all.length > 2
        ? actions.deleteParty(party.id)
        : actions.createParty(named),
      party && actions.renameParty(party.id, named),
      party && actions.addCharacter(party.id, anyMember(user)),
      party && user.any([actions.levelUpParty, actions.restParty])(party.id),
      character && actions.editCharacter(character, anyMember(user)),
      character && actions.removeCharacter(character),
    ];
  },
});
