import {sortCombatants} from 'rules/initiative';
import {awardXp} from 'rules/xpAward';

/**
 * A child's id in a file only links it to its siblings. Each gets a new one, so
 * no file can reach another encounter's rows.
 */
const withNewIds = (children, newId) => {
  const rows = children.map(child => ({...child, id: newId()}));
  const pairs = children.map(({id}, index) => [id, rows[index].id]);
  // Reversed, so that the first of two children with one id keeps its links.
  const ids = new Map(pairs.filter(([id]) => id).reverse());
  return [rows, id => ids.get(id) ?? null];
};

const positioned = rows => rows.map((row, position) => ({...row, position}));

const fightColumns = (encounter, combatants) => {
  const {status, round, currentTurnIndex, lastAttack, xpAward} = encounter;
  const active = sortCombatants(combatants)[currentTurnIndex];
  const hasMoved = round > 1 || currentTurnIndex > 0;
  return {
    round: status === 'draft' ? 1 : round,
    activeId: active && hasMoved ? active.id : null,
    lastAttack: active ? lastAttack : null,
    xpAward: status === 'completed' ? xpAward ?? awardXp(combatants) : null,
  };
};

/**
 * An encounter's rows by table, the children still without `encounterId`.
 * `find(kind, id)` gives the row that an id in the file stands for.
 */
export const encounterRows = (encounter, {find, findCharacter, newId}) => {
  const linkTo = (kind, id) => find(kind, id)?.id ?? null;
  const partyId = linkTo('parties', encounter.partyId);
  const [members, memberId] = withNewIds(encounter.party, newId);
  const [fighters, combatantId] = withNewIds(encounter.combatants, newId);

  const combatants = fighters.map((fighter, index) => {
    const isPlayer = fighter.kind === 'player';
    const monster = isPlayer ? undefined : find('monsters', fighter.refId);
    return {
      ...fighter,
      refId: isPlayer ? memberId(fighter.refId) : monster?.id,
      xp: fighter.xp ?? monster?.xp ?? 0,
      order: fighter.order ?? index,
    };
  });

  return {
    encounters: [
      {
        ...encounter,
        ...fightColumns(encounter, combatants),
        partyId,
        createdAt: encounter.createdAt ?? encounter.updatedAt,
      },
    ],
    partyMembers: positioned(members).map(member => ({
      ...member,
      characterId: findCharacter(partyId, member.characterId)?.id,
    })),
    encounterMonsters: positioned(encounter.monsters).map(entry => ({
      ...entry,
      id: newId(),
      monsterId: linkTo('monsters', entry.monsterId),
    })),
    combatants,
    effects: combatants.flatMap(owner =>
      positioned(owner.effects).map(effect => ({
        ...effect,
        id: newId(),
        ownerType: 'combatant',
        ownerId: owner.id,
        turnOfId: combatantId(effect.turnOfId),
        casterId: combatantId(effect.casterId),
      })),
    ),
    treasure: encounter.treasure.map(({itemIds, itemNames, ...treasure}) => ({
      ...treasure,
      id: newId(),
      itemIds: itemIds.map(id => linkTo('items', id) ?? id),
      itemNames: itemIds.map(
        (id, at) => itemNames[at] || find('items', id).name,
      ),
    })),
    fightLog: encounter.log,
  };
};
