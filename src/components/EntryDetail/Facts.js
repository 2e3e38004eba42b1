import {StyleSheet, View} from 'react-native';
import Card from 'common/Card/Card';
import {Body} from 'common/Text/Text';
import {space} from 'theme/metrics';

/** A card of `{Label: value}` lines. Blank values are left out. */
const Facts = ({facts}) => (
  <Card isList>
    {Object.entries(facts)
      .filter(([, value]) => value)
      .map(([label, value]) => (
        <View key={label} style={styles.fact}>
          <Body tone="muted" style={styles.label}>
            {label}
          </Body>
          <Body style={styles.value}>{value}</Body>
        </View>
      ))}
  </Card>
);

const styles = StyleSheet.create({
  fact: {flexDirection: 'row', gap: space.sm, paddingVertical: 10},
  label: {flex: 3},
  value: {flex: 5},
});

export default Facts;
