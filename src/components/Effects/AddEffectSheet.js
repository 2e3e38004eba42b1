import Chip from 'common/Chip/Chip';
import Input from 'common/Input/Input';
import {Inline} from 'common/Layout/Layout';
import Sheet from 'common/Sheet/Sheet';
import {useSheetSubmit} from 'common/Sheet/useSheetSubmit';
import {effectForm} from 'formats/formSchemas';
import {addEffect} from 'rules/effects';
import {nameOf} from 'rules/fight';
import Refusal from 'rules/Refusal';
import {capitalize, listOf} from 'rules/wording';
import DurationButtons from './DurationButtons';
import EffectOptions from './EffectOptions';
import {useEffectDraft} from './useEffectDraft';

const checked = effect => {
  const {data, error} = effectForm.safeParse(effect);
  if (error) {
    const [{path, message}] = error.issues;
    throw new Refusal(`${capitalize(path[0])} ${message}`);
  }
  return {...effect, ...data};
};

const AddEffectSheet = ({fight, play, id}) => {
  const {submit, error} = useSheetSubmit();
  const draft = useEffectDraft(fight, id);
  const {effect} = draft;

  return (
    <Sheet
      title="Add effect"
      caption={listOf(effect.ownerIds.map(ownerId => nameOf(fight, ownerId)))}
      isDirty={draft.typed !== ''}
      error={error}
      footer={
        <DurationButtons
          rounds={effect.rounds}
          disabled={effect.name === '' || effect.ownerIds.length === 0}
          onChangeRounds={rounds => draft.set({rounds})}
          onAdd={rounds =>
            submit(() => play(addEffect, checked({...effect, rounds})))
          }
        />
      }>
      <Input
        kind="name"
        label="Effect name"
        placeholder="A spell or any other effect"
        value={draft.typed}
        onChangeText={draft.type}
      />
      <Inline wrap>
        {draft.conditions.map(name => (
          <Chip
            key={name}
            role="radio"
            title={name}
            isOn={name === effect.name}
            onPress={() => draft.pickCondition(name)}
          />
        ))}
        {draft.spells.map(spell => (
          <Chip
            key={spell.id}
            role="radio"
            icon="sparkles"
            title={spell.name}
            isOn={spell.name === effect.name}
            onPress={() => draft.type(spell.name)}
          />
        ))}
      </Inline>
      <EffectOptions fight={fight} draft={draft} />
    </Sheet>
  );
};

export default AddEffectSheet;
