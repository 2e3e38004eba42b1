import {byKind} from 'formats/backupFile';

const brokenLinkIn = (encounter, isKnown) => {
  const monsterId = [
    ...encounter.monsters.map(entry => entry.monsterId),
    ...encounter.combatants.map(({kind, refId}) => kind === 'monster' && refId),
  ].find(id => id && !isKnown('monsters', id));
  if (monsterId) {
    return `monster "${monsterId}" is unknown`;
  }
  const combatantIds = new Set(encounter.combatants.map(({id}) => id));
  const stranger = encounter.combatants
    .flatMap(({effects}) => effects)
    .flatMap(({turnOfId, casterId}) => [turnOfId, casterId])
    .find(id => id && !combatantIds.has(id));
  if (stranger) {
    return `an effect's combatant "${stranger}" is unknown`;
  }
  const itemId = encounter.treasure
    .flatMap(({itemIds, itemNames}) =>
      itemIds.filter((_, at) => !itemNames[at]),
    )
    .find(id => !isKnown('items', id));
  return itemId && `item "${itemId}" is unknown`;
};

/**
 * A record whose id belongs to a bundled entry, or to an earlier record in the
 * file, becomes a copy. A copy gets the same id each time, so that importing
 * the file again finds it.
 */
const withOwnIds = (records, storedRows) => {
  const idsInFile = new Set(records.map(({id}) => id));
  const timesSeen = new Map();
  const ownId = id => {
    let copy = timesSeen.get(id) ?? (storedRows.get(id)?.isBundled ? 1 : 0);
    while (copy > 0 && idsInFile.has(`copy-${copy}-of-${id}`)) {
      copy += 1;
    }
    timesSeen.set(id, copy + 1);
    return copy > 0 ? `copy-${copy}-of-${id}` : id;
  };
  return records.map(record => {
    const id = record.id && ownId(record.id);
    return {record, id, isConflict: storedRows.has(id)};
  });
};

/**
 * Holds a file's contents against this phone's rows. Gives `matches`, lists of
 * `{record, id, isConflict}` by kind, and a reason for each skipped record.
 */
export const matchRecords = (contents, stored) => {
  const idsInFile = byKind(
    kind => new Set(contents[kind].map(({record}) => record?.id)),
  );
  const isKnown = (kind, id) => idsInFile[kind].has(id) || stored[kind].has(id);
  const checked = {
    ...contents,
    encounters: contents.encounters.map(each => ({
      ...each,
      fault: each.fault ?? brokenLinkIn(each.record, isKnown),
    })),
  };
  return {
    matches: byKind(kind =>
      withOwnIds(
        checked[kind].filter(({fault}) => !fault).map(({record}) => record),
        stored[kind],
      ),
    ),
    skipped: Object.values(checked)
      .flat()
      .filter(({fault}) => fault)
      .map(({label, fault}) => `${label}: ${fault}`),
  };
};
