import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import CardList from 'common/CardList/CardList';
import EmptyState from 'common/EmptyState/EmptyState';
import FailureState from 'common/EmptyState/FailureState';
import IconButton from 'common/IconButton/IconButton';
import Screen from 'common/Screen/Screen';
import {useOneShot} from 'hooks/useOneShot';
import {usePagedQuery} from 'hooks/usePagedQuery';
import {ENCOUNTER_EDITOR, PARTY_LIST} from 'navigation/routes';
import {countOf} from 'rules/wording';
import {createEncounter, loadEncounters} from 'store/actions';
import EncounterRow from './EncounterRow';

const EncounterList = ({navigation}) => {
  const dispatch = useDispatch();
  const once = useOneShot();
  const {data, status, reload, loadRest} = usePagedQuery(loadEncounters);

  const handleCreate = () =>
    once(async () => {
      const encounterId = await dispatch(createEncounter());
      navigation.navigate(ENCOUNTER_EDITOR, {encounterId});
    });

  const renderItem = useCallback(
    ({item}) => <EncounterRow encounter={item} onChanged={reload} />,
    [reload],
  );

  return (
    <Screen
      title="Encounters"
      caption={
        data?.count > 0
          ? countOf(data.count, 'encounter')
          : 'Prepare and run fights'
      }
      actions={
        <>
          <IconButton
            icon="party"
            variant="outline"
            label="Parties"
            onPress={() => navigation.navigate(PARTY_LIST)}
          />
          <IconButton
            icon="add"
            variant="primary"
            label="New encounter"
            onPress={handleCreate}
          />
        </>
      }>
      {status === 'failed' && <FailureState onRetry={reload} />}
      {data?.count === 0 && (
        <EmptyState
          icon="swords"
          title="No encounters yet"
          message="Add a party and some monsters, check the difficulty, and run the fight.">
          <Button title="Create encounter" onPress={handleCreate} />
        </EmptyState>
      )}
      {data?.count > 0 && (
        <CardList
          data={data.rows}
          renderItem={renderItem}
          onEndReached={loadRest}
        />
      )}
    </Screen>
  );
};

export default EncounterList;
