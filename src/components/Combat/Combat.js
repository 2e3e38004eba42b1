import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {notify} from 'common/Notice/notify';
import PendingScreen from 'common/Screen/PendingScreen';
import Screen from 'common/Screen/Screen';
import {useFightControls} from 'hooks/useFightControls';
import {useQuery} from 'hooks/useQuery';
import {ENCOUNTER_EDITOR} from 'navigation/routes';
import {keepScreenAwake, loadFight, playFight} from 'store/actions';
import {selectFight, selectFightHeading} from 'store/selectors';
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
  // The list and the dock follow the fight themselves, so a turn redraws no more than it must.
  const heading = useSelector(
    state => selectFightHeading(state, encounterId),
    shallowEqual,
  );
  const controls = useFightControls(source, showNotice);
  useKeepAwake();

  if (!heading) {
    return (
      <PendingScreen noun="fight" query={query} onBack={navigation.goBack} />
    );
  }

  const openEditor = () => navigation.popTo(ENCOUNTER_EDITOR, {encounterId});
  const handleEnd = () =>
    controls.open(XpSummarySheet, {onConfirmed: openEditor});

  return (
    <Screen
      title={`Round ${heading.round}`}
      caption={heading.name}
      onBack={navigation.goBack}
      actions={
        <CombatMenu
          encounterId={encounterId}
          controls={controls}
          onOpenEditor={openEditor}
          onEnd={handleEnd}
        />
      }
      dock={
        <CombatDock
          encounterId={encounterId}
          controls={controls}
          onEnd={handleEnd}
        />
      }>
      <CombatantList controls={controls} />
    </Screen>
  );
};

export default Combat;
