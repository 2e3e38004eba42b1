import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Subheading} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import CombatantSheet from './CombatantSheet';

/** Its button fills its parent, so the whole middle of a row opens the details. */
const CombatantName = ({id, displayName, defeated, controls}) => (
  <>
    <Subheading tone={defeated ? 'muted' : 'ink'}>{displayName}</Subheading>
    <Touchable
      label={`${displayName} details`}
      onPress={() => controls.open(CombatantSheet, {id})}
      style={StyleSheet.absoluteFill}
    />
  </>
);

export default memo(CombatantName);
