import {ScrollView, StyleSheet} from 'react-native';
import Chip from 'common/Chip/Chip';
import {DAMAGE_TYPES} from 'rules/defences';
import {capitalize} from 'rules/wording';
import {space} from 'theme/metrics';

const COMMONEST_FIRST = [
  ...new Set(['fire', 'slashing', 'piercing', 'bludgeoning', ...DAMAGE_TYPES]),
];

/** A strip of chips: its children, then the optional damage types. */
const DamageChips = ({draft: {type, setType, isRolled}, children}) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    style={styles.strip}
    contentContainerStyle={styles.chips}>
    {children}
    {!isRolled &&
      COMMONEST_FIRST.map(each => (
        <Chip
          key={each}
          title={capitalize(each)}
          isOn={each === type}
          onPress={() => setType(each === type ? null : each)}
        />
      ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  // Runs to the sheet's edges, which shows that it scrolls.
  strip: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg},
  chips: {gap: space.sm, paddingHorizontal: space.lg},
});

export default DamageChips;
