import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {LOAD_FAILED} from 'common/Attempt/failureMessage';
import Button from 'common/Button/Button';
import Choices from 'common/Choices/Choices';
import {toOptions} from 'common/Choices/toOptions';
import Hint from 'common/Hint/Hint';
import ListRow from 'common/ListRow/ListRow';
import {notifyFailure} from 'common/Notice/notify';
import Sheet from 'common/Sheet/Sheet';
import {useSheetSubmit} from 'common/Sheet/useSheetSubmit';
import FilterBar from 'components/Compendium/FilterBar';
import {MONSTER_TYPE, SOURCE} from 'components/Compendium/filters';
import {groupTitle, worthOf} from 'components/EncounterList/encounterWording';
import {useRating} from 'hooks/useRating';
import {replaceMonsters, suggestAgain} from 'store/actions';
import DifficultySummary from './DifficultySummary';

const FILTERS = [MONSTER_TYPE, SOURCE];

const SuggestSheet = ({encounter: {id, party, monsters}, first, onStart}) => {
  const dispatch = useDispatch();
  const {submit, error} = useSheetSubmit();
  const [suggestion, setSuggestion] = useState(first);
  const {label, labels, filters, group} = suggestion;
  const entries = (group ?? []).map(({monster, count}) => ({
    ...monster,
    count,
  }));
  const rating = useRating({party, monsters: entries});

  const askFor = wish =>
    dispatch(suggestAgain(suggestion, wish)).then(setSuggestion, failure =>
      notifyFailure(failure, LOAD_FAILED),
    );
  const keep = () => dispatch(replaceMonsters(id, group));

  return (
    <Sheet
      title="Suggest an encounter"
      caption={
        monsters.length > 0
          ? 'It will replace the monsters that you have'
          : `For a party of ${party.length}`
      }
      error={error}
      footer={
        <>
          <Button
            title="Use this"
            variant="outline"
            disabled={!group}
            onPress={() => submit(keep)}
          />
          <Button
            grow
            title="Start combat"
            disabled={!group}
            onPress={() => submit(() => keep().then(onStart))}
          />
        </>
      }>
      <Choices
        label="Difficulty"
        options={toOptions(labels)}
        value={label}
        onChange={chosen => askFor({label: chosen})}
      />
      <FilterBar
        kind="monsters"
        filters={FILTERS}
        chosen={filters}
        onChange={chosen => askFor({filters: chosen})}
      />
      <View style={styles.result}>
        {entries.map(entry => (
          <ListRow
            key={entry.id}
            title={groupTitle(entry)}
            caption={worthOf(entry)}
          />
        ))}
        {group && <DifficultySummary rating={rating} />}
        {group === null && (
          <Hint>Nothing fits. Try another difficulty, type or source.</Hint>
        )}
      </View>
      <Button
        title="Another"
        icon="dice"
        variant="well"
        disabled={!group}
        onPress={() => askFor({})}
      />
    </Sheet>
  );
};

// Room for the longest result, so that the controls don't move under a thumb.
const styles = StyleSheet.create({
  result: {minHeight: 164, justifyContent: 'space-between'},
});

export default SuggestSheet;
