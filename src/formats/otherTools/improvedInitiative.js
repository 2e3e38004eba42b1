import {line, rulesText} from 'formats/entrySchemas';
import {
  flag,
  list,
  numberOr,
  optionalNumber,
  record,
  sameFor,
} from 'formats/fields';
import {ABILITIES, abilityModifier} from 'rules/abilities';
import {capitalize, signed} from 'rules/wording';
import {embeddedJson} from './embeddedJson';
import {arrangeFeatures, withUseLimit} from './features';
import {labelled, paragraphs, tidyMarkdown} from './markdown';
import {idFromName, toSource} from './sources';
import {readDuration, splitHigherLevels} from './spellParts';
import {
  bonusList,
  commaList,
  readCreatureType,
  splitAtComma,
  toDefences,
  toHitDice,
  toLanguages,
  toNote,
  withPassivePerception,
} from './statBlock';

const TOOL = 'improved-initiative';
const BACKUP_KEY = /^(?:ImprovedInitiative\.)?(Creatures|Spells)\./;
const KINDS = {Creatures: 'monsters', Spells: 'spells'};

const words = list(line).transform(commaList);
const valueAndNotes = record({Value: line, Notes: line}).prefault({});
const bonuses = list(
  record({Name: line, Modifier: optionalNumber(-99, 99)}).transform(
    ({Name, Modifier}) => [Name, Modifier],
  ),
);
const features = list(
  record({Name: line, Content: rulesText, Usage: line}).transform(feature => ({
    name: withUseLimit(feature.Name, toNote(feature.Usage)),
    text: tidyMarkdown(feature.Content),
  })),
);

const CREATURE_FIELDS = {
  ...sameFor(['Type', 'Challenge'], line),
  ...sameFor(['AC', 'HP'], valueAndNotes),
  Abilities: record(
    sameFor(ABILITIES.map(capitalize), numberOr(10, 1, 30)),
  ).prefault({}),
  ...sameFor(['Saves', 'Skills'], bonuses),
  ...sameFor(['Speed', 'Senses', 'Languages', 'ConditionImmunities'], words),
  DamageVulnerabilities: words,
  DamageResistances: words,
  DamageImmunities: words,
  ...sameFor(['Traits', 'Actions', 'BonusActions', 'Reactions'], features),
  ...sameFor(['LegendaryActions', 'MythicActions'], features),
  InitiativeModifier: numberOr(0, -99, 99),
  InitiativeAdvantage: flag,
};

const passivePerceptionOf = ({Skills, Abilities}) =>
  10 + (new Map(Skills).get('Perception') ?? abilityModifier(Abilities.Wis));

const initiativeOf = ({InitiativeModifier, InitiativeAdvantage}) =>
  commaList([
    InitiativeModifier && `${signed(InitiativeModifier)} on top of Dexterity`,
    InitiativeAdvantage && 'advantage',
  ]);

const toMonster = creature => {
  const [sizeAndType, alignment] = splitAtComma(creature.Type);
  const mythic = creature.MythicActions.map(({name, text}) => ({
    name: `${name} (Mythic)`,
    text,
  }));
  return {
    ...readCreatureType(sizeAndType),
    alignment,
    ac: creature.AC.Value,
    acNote: toNote(creature.AC.Notes),
    hp: creature.HP.Value,
    hitDice: toHitDice(creature.HP.Notes),
    speed: creature.Speed.replace(/^walk /i, ''),
    ...Object.fromEntries(
      ABILITIES.map(key => [key, creature.Abilities[capitalize(key)]]),
    ),
    saves: bonusList(creature.Saves),
    skills: bonusList(creature.Skills),
    vulnerabilities: toDefences(creature.DamageVulnerabilities),
    resistances: toDefences(creature.DamageResistances),
    immunities: toDefences(creature.DamageImmunities),
    conditionImmunities: creature.ConditionImmunities,
    senses: withPassivePerception(
      creature.Senses,
      passivePerceptionOf(creature),
    ),
    languages: toLanguages(creature.Languages),
    cr: creature.Challenge,
    ...arrangeFeatures({
      traits: creature.Traits,
      actions: creature.Actions,
      bonusActions: creature.BonusActions,
      reactions: creature.Reactions,
      legendary: [...creature.LegendaryActions, ...mythic],
    }),
    description: paragraphs([
      creature.Description,
      labelled('Initiative', initiativeOf(creature)),
    ]),
  };
};

const SPELL_FIELDS = {
  ...sameFor(['Level', 'School', 'CastingTime', 'Range'], line),
  ...sameFor(['Components', 'Duration'], line),
  Classes: words,
  Ritual: flag,
};

const toSpell = spell => ({
  level: spell.Level,
  school: spell.School,
  classes: spell.Classes,
  castingTime: spell.CastingTime,
  range: spell.Range,
  components: spell.Components,
  ...readDuration(spell.Duration),
  ritual: spell.Ritual,
  ...splitHigherLevels(spell.Description),
});

const translatorsFor = fileSource => {
  const translator = (fields, translate) =>
    embeddedJson(
      record({
        ...sameFor(['Id', 'Name', 'Source'], line),
        Description: rulesText.transform(tidyMarkdown),
        ...fields,
      }),
    ).transform(entry => {
      const {Id, Name: name} = entry;
      const source = toSource(entry.Source) || fileSource;
      const id = Id ? `${TOOL}:${Id}` : idFromName(TOOL, source, name);
      return {id, name, source, ...translate(entry)};
    });
  return {
    monsters: translator(CREATURE_FIELDS, toMonster),
    spells: translator(SPELL_FIELDS, toSpell),
  };
};

const identitySchema = embeddedJson(record({Name: line, Player: line}));

const findEntries = json => {
  const values = [json].flat();
  if (values.some(value => value?.HP?.Value !== undefined)) {
    return values.map(value => ({kind: 'monsters', value}));
  }
  const keys = Array.isArray(json) ? [] : Object.keys(json);
  const isBackup = keys.some(
    key => BACKUP_KEY.test(key) || key.startsWith('ImprovedInitiative.'),
  );
  return isBackup
    ? keys
        .map(key => ({
          kind: KINDS[key.match(BACKUP_KEY)?.[1]],
          value: json[key],
        }))
        .filter(({kind}) => kind)
    : null;
};

/** Reads a backup, a list of creatures, or one creature. */
export const readImprovedInitiative = (json, fileSource) => {
  const entries = findEntries(json);
  if (!entries) {
    return null;
  }
  const translators = translatorsFor(fileSource);
  return entries.flatMap(({kind, value}) => {
    const {Name: name, Player} = identitySchema.safeParse(value).data ?? {};
    return Player === 'player'
      ? []
      : {kind, value, name, translator: translators[kind]};
  });
};
