import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from 'common/Button/Button';
import ErrorText from 'common/ErrorText/ErrorText';
import Input from 'common/Input/Input';
import {Fill, Inline} from 'common/Layout/Layout';
import Dock from 'common/Screen/Dock';
import {space} from 'theme/metrics';
import ModeChips from './ModeChips';

const QUICK_DICE = ['d4', 'd6', 'd8', 'd10', 'd12', 'd20', 'd100'];

const DiceDock = ({error, onRoll}) => {
  const [expression, setExpression] = useState('');
  const [mode, setMode] = useState('normal');
  const handleRoll = () => onRoll({expression, mode});

  return (
    <Dock>
      <Inline wrap style={styles.quickDice}>
        {QUICK_DICE.map(die => (
          <Button
            key={die}
            grow
            title={die}
            variant="well"
            onPress={() => onRoll({expression: die, mode})}
            style={styles.quickDie}
          />
        ))}
      </Inline>
      <Inline wrap>
        <ModeChips mode={mode} onChange={setMode} />
      </Inline>
      <ErrorText message={error} />
      <Inline>
        <Fill>
          <Input
            kind="code"
            label="Dice expression"
            placeholder="e.g. 2d6+3"
            returnKeyType="go"
            value={expression}
            onChangeText={setExpression}
            onSubmitEditing={handleRoll}
          />
        </Fill>
        <Button title="Roll" onPress={handleRoll} style={styles.roll} />
      </Inline>
    </Dock>
  );
};

const styles = StyleSheet.create({
  quickDice: {gap: space.xs},
  quickDie: {minWidth: 36, paddingHorizontal: 0},
  roll: {paddingHorizontal: 36},
});

export default memo(DiceDock);
