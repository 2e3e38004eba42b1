import {StyleSheet} from 'react-native';
import Chip from 'common/Chip/Chip';
import {Inline, Stack} from 'common/Layout/Layout';
import {Body} from 'common/Text/Text';
import {useOneShot} from 'hooks/useOneShot';
import {markDeathSave, rollDeathSave} from 'rules/deathSaves';
import {countOf} from 'rules/wording';

/** A dying player's tally. With `onPlay`, it can take the next save. */
const DeathSaves = ({
  combatant: {id, deathSuccesses, deathFailures},
  onPlay,
}) => {
  const once = useOneShot();
  const save = (action, input) => once(() => onPlay(action, {...input, id}));
  return (
    <Stack>
      <Body>
        Death saves: {countOf(deathSuccesses, 'success', 'successes')},{' '}
        {countOf(deathFailures, 'failure')}
      </Body>
      {onPlay && (
        <Inline wrap>
          <Chip
            role="button"
            title="Success"
            onPress={() => save(markDeathSave, {isSuccess: true})}
            style={styles.choice}
          />
          <Chip
            role="button"
            title="Failure"
            onPress={() => save(markDeathSave, {isSuccess: false})}
            style={styles.choice}
          />
          <Chip
            role="button"
            icon="d20"
            title="Roll"
            label="Roll death save"
            onPress={() => save(rollDeathSave)}
            style={styles.choice}
          />
        </Inline>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({choice: {flexGrow: 1}});

export default DeathSaves;
