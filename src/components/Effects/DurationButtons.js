import {StyleSheet} from 'react-native';
import Button from 'common/Button/Button';
import Input from 'common/Input/Input';
import {Inline, Stack} from 'common/Layout/Layout';
import {Body} from 'common/Text/Text';
import {countOf} from 'rules/wording';

const USUAL_ROUNDS = [1, 2, 3, 10];

/** One tap adds the effect for a usual length. Any other is typed. */
const DurationButtons = ({rounds, disabled, onChangeRounds, onAdd}) => (
  <Stack style={styles.fill}>
    <Inline wrap>
      <Body tone="muted">Rounds</Body>
      {USUAL_ROUNDS.map(count => (
        <Button
          key={count}
          grow
          title={String(count)}
          label={`Add for ${countOf(count, 'round')}`}
          variant="well"
          disabled={disabled}
          onPress={() => onAdd(count)}
        />
      ))}
    </Inline>
    <Inline>
      <Input
        kind="number"
        label="Rounds"
        placeholder="Other"
        value={rounds}
        onChangeText={onChangeRounds}
        style={styles.rounds}
      />
      <Button
        grow
        title={rounds.trim() ? 'Add effect' : 'Add until removed'}
        disabled={disabled}
        onPress={() => onAdd(rounds)}
      />
    </Inline>
  </Stack>
);

const styles = StyleSheet.create({fill: {flex: 1}, rounds: {width: '28%'}});

export default DurationButtons;
