import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {notify} from 'common/Notice/notify';
import PendingScreen from 'common/Screen/PendingScreen';
import Screen from 'common/Screen/Screen';
import {useFightControls} from 'hooks/useFightControls';
import {useQuery} from 'hooks/useQuery';
import {ENCOUNTER_EDITOR} from 'navigation/routes';
import {keepScreenAwake, loadFight, playFight} from 'store/actions';
import {selectFight} from 'store/selectors';
import CombatantList from './CombatantList';
import CombatDock from './CombatDock';
import CombatMenu from './CombatMenu';
import XpSummarySheet from './XpSummarySheet';

const showNotice = title => title && notify({icon: 'hourglass', title});

const useKeepAwake = () => {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(keepScreenAwake(true));
      return () => dispatch(keepScreenAwake(false));
    }, [dispatch]),
  );
};

const Combat = ({navigation, route}) => {
  const {encounterId} = route.params;
  const source = useMemo(
    () => ({
      select: state => selectFight(state, encounterId),
      play: (action, input) => playFight(encounterId, action, input),
    }),
    [encounterId],
  );
  const query = useQuery(loadFight, encounterId);
  const fight = useSelector(source.select);
  const controls = useFightControls(source, showNotice);
  useKeepAwake();

  const openEditor = useCallback(
    () => navigation.popTo(ENCOUNTER_EDITOR, {encounterId}),
    [encounterId, navigation],
  );
  const handleEnd = useCallback(
    () => controls.open(XpSummarySheet, {onConfirmed: openEditor}),
    [controls, openEditor],
  );

  // Kept between turns, so that the header redraws only with the round.
  const menu = useMemo(
    () => (
      <CombatMenu
        encounterId={encounterId}
        controls={controls}
        onOpenEditor={openEditor}
        onEnd={handleEnd}
      />
    ),
    [controls, encounterId, handleEnd, openEditor],
  );

  if (!fight) {
    return (
      <PendingScreen noun="fight" query={query} onBack={navigation.goBack} />
    );
  }

  return (
    <Screen
      title={`Round ${fight.round}`}
      caption={fight.name}
      onBack={navigation.goBack}
      actions={menu}
      dock={<CombatDock fight={fight} controls={controls} onEnd={handleEnd} />}>
      <CombatantList fight={fight} controls={controls} />
    </Screen>
  );
};

export default Combat;
