import {suggestableLabels} from 'rules/difficulty';
import {suggestEncounter} from 'rules/suggestions';
import {readCandidates} from 'store/compendium/compendiumQueries';
import {databaseJob} from 'store/databaseJob';
import {selectSettings} from 'store/settings/settingsSelectors';

const withGroup = (request, random) => ({
  ...request,
  group: suggestEncounter(request, random),
});

/**
 * Gives a suggestion: the `label` and `filters` asked for, the `labels` on
 * offer, and a `group` of `{monster, count}`, which is null if nothing fits.
 */
export const suggestMonsters = party =>
  databaseJob(async ({db, getState, random}) => {
    const {difficultyMethod: method} = selectSettings(getState());
    const labels = suggestableLabels(method);
    const request = {
      levels: party.map(({level}) => level),
      method,
      labels,
      label: labels[1],
      filters: {},
      monsters: await readCandidates(db, {}),
    };
    return withGroup(request, random);
  });

/** Gives another suggestion, with a new `label` or new `filters` if given. */
export const suggestAgain = (
  last,
  {label = last.label, filters = last.filters},
) =>
  databaseJob(async ({db, random}) => {
    const monsters =
      filters === last.filters
        ? last.monsters
        : await readCandidates(db, filters);
    return withGroup(
      {...last, label, filters, monsters, avoid: last.group},
      random,
    );
  });
