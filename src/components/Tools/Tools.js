import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {toOptions} from 'common/Choices/toOptions';
import Screen from 'common/Screen/Screen';
import Segments from 'common/Screen/Segments';
import DiceTool from 'components/Dice/DiceTool';
import NamesTool from 'components/Names/NamesTool';
import TreasureTool from 'components/Treasure/TreasureTool';

const TOOLS = {dice: DiceTool, treasure: TreasureTool, names: NamesTool};
const SEGMENTS = toOptions(Object.keys(TOOLS));

const Tools = () => {
  const [shown, setShown] = useState('dice');

  const renderScreen = (content, dock) => (
    <Screen title="Tools" caption="Dice, treasure and names" dock={dock}>
      <Segments
        label="Tool"
        options={SEGMENTS}
        value={shown}
        onChange={setShown}
      />
      {content}
    </Screen>
  );

  // All three stay mounted, so that a hoard outlasts a quick roll of the dice.
  return Object.entries(TOOLS).map(([name, Tool]) => (
    <View key={name} style={name === shown ? styles.shown : styles.hidden}>
      <Tool renderScreen={renderScreen} />
    </View>
  ));
};

const styles = StyleSheet.create({shown: {flex: 1}, hidden: {display: 'none'}});

export default Tools;
