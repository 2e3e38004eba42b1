import monsters from 'assets/content/monsters.json';
import * as actions from 'store/actions';
import {NAMES} from 'test/randomAction';

export const SOURCES = ['Homebrew', "Ash's 📕"];

export const anyMember = ({any, upTo}) => ({
  name: any(NAMES),
  level: upTo(20),
  maxHp: any([null, upTo(40)]),
  ac: any([null, upTo(20)]),
  dexMod: upTo(5),
});

export const anyEncounterId = async ({dispatch, any}, statuses) => {
  const all = await dispatch(actions.loadEncounterNames({onlyDrafts: false}));
  return any(all.filter(({status}) => statuses.includes(status)))?.id;
};

export const anyCustomEntry = async ({dispatch, any}, kind) => {
  const filters = {source: any(SOURCES)};
  const {rows} = await dispatch(actions.searchEntries({kind, filters}));
  return dispatch(actions.loadEntry({kind, id: any(rows)?.id ?? null}));
};

export const anyMonster = async user =>
  (await anyCustomEntry(user, 'monsters')) ?? user.any(monsters);
