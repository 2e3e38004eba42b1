import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import {notifyFailure} from 'common/Notice/notify';
import Sheet from 'common/Sheet/Sheet';
import {useSheet} from 'common/Sheet/useSheet';
import {useSheetSubmit} from 'common/Sheet/useSheetSubmit';
import {Body} from 'common/Text/Text';
import EntrySheet from 'components/EntryDetail/EntrySheet';
import TreasureCard from 'components/Treasure/TreasureCard';
import {crBandOf} from 'rules/treasure';
import {countOf} from 'rules/wording';
import {awardXp, defeatedMonsters, highestCr} from 'rules/xpAward';
import {completeFight, generateTreasure} from 'store/actions';
import XpFigures from './XpFigures';

const XpSummarySheet = ({fight, onConfirmed}) => {
  const dispatch = useDispatch();
  const sheet = useSheet();
  const {submit, error} = useSheetSubmit();
  const [treasure, setTreasure] = useState(null);
  const {combatants} = fight;
  const crBand = crBandOf(highestCr(fight));
  const defeated = defeatedMonsters(combatants).length;
  const standing =
    combatants.filter(({kind}) => kind === 'monster').length - defeated;

  const roll = kind =>
    dispatch(generateTreasure({kind, crBand})).then(setTreasure, notifyFailure);
  const confirm = () =>
    dispatch(completeFight(fight.id, treasure)).then(onConfirmed);

  return (
    <Sheet
      holdsCards
      title="XP summary"
      caption={`${countOf(defeated, 'monster')} defeated`}
      error={error}
      footer={
        <>
          <Button
            grow
            title="Individual"
            icon="dice"
            variant="outline"
            onPress={() => roll('individual')}
          />
          <Button
            grow
            title="Hoard"
            icon="gem"
            variant="outline"
            onPress={() => roll('hoard')}
          />
          <Button
            title={treasure ? 'Confirm and keep treasure' : 'Confirm'}
            onPress={() => submit(confirm)}
            style={styles.confirm}
          />
        </>
      }>
      <Card>
        <XpFigures award={awardXp(combatants)} />
        {standing > 0 && (
          <Body tone="muted">
            No XP for {countOf(standing, 'monster')} still standing. To count
            one that fled, tap its name and mark it defeated.
          </Body>
        )}
      </Card>
      {!treasure && (
        <Body tone="muted">Roll CR {crBand} treasure to keep with it?</Body>
      )}
      {treasure && (
        <TreasureCard
          treasure={treasure}
          onOpenItem={id => sheet.push(<EntrySheet kind="items" id={id} />)}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({confirm: {width: '100%'}});

export default XpSummarySheet;
