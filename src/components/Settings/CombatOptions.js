import {View} from 'react-native';
import {useSelector} from 'react-redux';
import SwitchRow from 'common/SwitchRow/SwitchRow';
import {useSave} from 'hooks/useSave';
import {saveSettings} from 'store/actions';
import {selectSettings} from 'store/selectors';

const CombatOptions = () => {
  const {groupInitiative, rollHitPoints} = useSelector(selectSettings);
  const save = useSave();
  return (
    <View>
      <SwitchRow
        title="One initiative per kind"
        caption="All the goblins act together"
        isOn={groupInitiative}
        onChange={isOn => save(saveSettings({groupInitiative: isOn}))}
      />
      <SwitchRow
        title="Roll monster HP"
        caption="From hit dice, as each one joins"
        isOn={rollHitPoints}
        onChange={isOn => save(saveSettings({rollHitPoints: isOn}))}
      />
    </View>
  );
};

export default CombatOptions;
