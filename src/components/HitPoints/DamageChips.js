import {memo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Chip from 'common/Chip/Chip';
import OutOfSight from 'common/OutOfSight/OutOfSight';
import {DAMAGE_TYPES} from 'rules/defences';
import {capitalize} from 'rules/wording';
import {space} from 'theme/metrics';

const COMMONEST = ['fire', 'slashing', 'piercing', 'bludgeoning'];
const THE_REST = DAMAGE_TYPES.filter(type => !COMMONEST.includes(type));

const TypeChips = memo(({types, chosen, onChange}) =>
  types.map(type => (
    <Chip
      key={type}
      title={capitalize(type)}
      isOn={type === chosen}
      onPress={() => onChange(type === chosen ? null : type)}
    />
  )),
);

/** A strip of chips: its children, then the optional damage types. */
const DamageChips = ({draft: {type, setType, isRolled}, children}) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    style={styles.strip}
    contentContainerStyle={styles.chips}>
    {children}
    {!isRolled && (
      <>
        <TypeChips types={COMMONEST} chosen={type} onChange={setType} />
        <OutOfSight>
          <TypeChips types={THE_REST} chosen={type} onChange={setType} />
        </OutOfSight>
      </>
    )}
  </ScrollView>
);

const styles = StyleSheet.create({
  // Runs to the sheet's edges, which shows that it scrolls.
  strip: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg},
  chips: {gap: space.sm, paddingHorizontal: space.lg},
});

export default DamageChips;
