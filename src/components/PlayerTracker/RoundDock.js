import {StyleSheet} from 'react-native';
import Button from 'common/Button/Button';
import IconButton from 'common/IconButton/IconButton';
import {Fill, Inline} from 'common/Layout/Layout';
import Dock from 'common/Screen/Dock';
import {Caption, Title} from 'common/Text/Text';
import ConcentrationPrompt from 'components/Effects/ConcentrationPrompt';
import {pendingConcentrationSave} from 'rules/concentration';
import {resetRounds} from 'rules/tracker';
import {hasPreviousTurn, nextTurn, previousTurn} from 'rules/turns';

const RoundDock = ({fight, onPlay}) => {
  const isFirstRound = !hasPreviousTurn(fight);
  return (
    <Dock>
      <ConcentrationPrompt
        save={pendingConcentrationSave(fight)}
        onPlay={onPlay}
      />
      <Inline wrap>
        <Button
          title="Reset"
          variant="outline"
          disabled={isFirstRound}
          onPress={() => onPlay(resetRounds)}
        />
        <IconButton
          icon="subtract"
          variant="outline"
          label="Previous round"
          disabled={isFirstRound}
          onPress={() => onPlay(previousTurn)}
        />
        <Fill
          accessible
          role="status"
          aria-label={`Round ${fight.round}`}
          style={styles.round}>
          <Caption>Round</Caption>
          <Title>{fight.round}</Title>
        </Fill>
        <Button
          title="Round"
          label="Next round"
          icon="add"
          onPress={() => onPlay(nextTurn)}
        />
      </Inline>
    </Dock>
  );
};

const styles = StyleSheet.create({round: {minWidth: 44, alignItems: 'center'}});

export default RoundDock;
