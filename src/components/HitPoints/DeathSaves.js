import {StyleSheet} from 'react-native';
import Chip from 'common/Chip/Chip';
import {Inline, Stack} from 'common/Layout/Layout';
import {Body} from 'common/Text/Text';
import {markDeathSave, rollDeathSave} from 'rules/deathSaves';
import {countOf} from 'rules/wording';

/** A dying player's tally. With `onPlay`, it can take the next save. */
const DeathSaves = ({
  combatant: {id, deathSuccesses, deathFailures},
  onPlay,
}) => (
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
          onPress={() => onPlay(markDeathSave, {id, isSuccess: true})}
          style={styles.choice}
        />
        <Chip
          role="button"
          title="Failure"
          onPress={() => onPlay(markDeathSave, {id, isSuccess: false})}
          style={styles.choice}
        />
        <Chip
          role="button"
          icon="d20"
          title="Roll"
          label="Roll death save"
          onPress={() => onPlay(rollDeathSave, {id})}
          style={styles.choice}
        />
      </Inline>
    )}
  </Stack>
);

const styles = StyleSheet.create({choice: {flexGrow: 1}});

export default DeathSaves;
