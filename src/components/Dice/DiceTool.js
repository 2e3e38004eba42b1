import {useCallback, useRef, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {failureMessage} from 'common/Attempt/failureMessage';
import Card from 'common/Card/Card';
import EmptyState from 'common/EmptyState/EmptyState';
import {announce} from 'common/Notice/announce';
import Page from 'common/Screen/Page';
import {useQuery} from 'hooks/useQuery';
import {loadRolls, rollExpression} from 'store/actions';
import {selectRolls} from 'store/selectors';
import DiceDock from './DiceDock';
import {MODE_TITLES} from './diceWording';
import HistoryRow from './HistoryRow';
import RollResult from './RollResult';

const noteOn = (wanted, roll) =>
  wanted.mode === roll.mode
    ? null
    : `${
        MODE_TITLES[wanted.mode]
      } needs exactly one d20, so this was a normal roll.`;

const DiceTool = ({renderScreen}) => {
  const dispatch = useDispatch();
  const rolls = useSelector(selectRolls);
  const page = useRef(null);
  const [note, setNote] = useState(null);
  const [error, setError] = useState(null);
  const {status} = useQuery(loadRolls);

  const handleRoll = useCallback(
    async wanted => {
      try {
        const roll = await dispatch(rollExpression(wanted));
        announce(`Total ${roll.total}`);
        setNote(noteOn(wanted, roll));
        setError(null);
        Keyboard.dismiss();
        page.current?.scrollTo({y: 0});
      } catch (failure) {
        setError(failureMessage(failure));
      }
    },
    [dispatch],
  );

  const content =
    rolls.length > 0 ? (
      <Page ref={page}>
        <RollResult roll={rolls[0]} note={note} />
        <Card title="History">
          <View>
            {rolls.map(roll => (
              <HistoryRow key={roll.id} roll={roll} onRollAgain={handleRoll} />
            ))}
          </View>
        </Card>
      </Page>
    ) : (
      status !== 'loading' && (
        <EmptyState
          icon="d20"
          title="No rolls yet"
          message="Tap a die, or type an expression."
        />
      )
    );

  return renderScreen(content, <DiceDock error={error} onRoll={handleRoll} />);
};

export default DiceTool;
