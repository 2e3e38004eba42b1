import {useState} from 'react';
import {useSelector} from 'react-redux';
import FailureState from 'common/EmptyState/FailureState';
import IconButton from 'common/IconButton/IconButton';
import {useAnnouncement} from 'common/Notice/announce';
import Notice from 'common/Notice/Notice';
import Page from 'common/Screen/Page';
import Screen from 'common/Screen/Screen';
import {useFightControls} from 'hooks/useFightControls';
import {useQuery} from 'hooks/useQuery';
import {loadTracker, playTracker} from 'store/actions';
import {selectTracker} from 'store/selectors';
import CharacterSheet from './CharacterSheet';
import EffectsCard from './EffectsCard';
import HealthCard from './HealthCard';
import RoundDock from './RoundDock';

const SOURCE = {select: selectTracker, play: playTracker};

const Tracker = ({fight}) => {
  const [player] = fight.combatants;
  // The notice stays until the next action, since a player may have looked away.
  const [notice, setNotice] = useState(null);
  useAnnouncement(notice);
  const controls = useFightControls(SOURCE, setNotice);

  return (
    <Screen
      title={player.displayName}
      caption="Player Tracker"
      actions={
        <IconButton
          icon="edit"
          label="Edit character"
          onPress={() => controls.open(CharacterSheet)}
        />
      }
      dock={<RoundDock fight={fight} onPlay={controls.tap} />}>
      <Page>
        {notice && <Notice icon="hourglass" title={notice} />}
        <HealthCard player={player} controls={controls} />
        <EffectsCard player={player} controls={controls} />
      </Page>
    </Screen>
  );
};

const PlayerTracker = () => {
  const {status, reload} = useQuery(loadTracker);
  const fight = useSelector(selectTracker);
  return fight ? (
    <Tracker fight={fight} />
  ) : (
    <Screen title="Player Tracker">
      {status === 'failed' && <FailureState onRetry={reload} />}
    </Screen>
  );
};

export default PlayerTracker;
