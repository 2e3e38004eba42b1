import {memo} from 'react';
import Icon from 'common/Icon/Icon';
import {Subheading} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import {TOUCH_SIZE, radius} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import InitiativeSheet from './InitiativeSheet';

const SLOP = 2;

const InitiativeTile = ({id, displayName, initiative, isActive, controls}) => {
  const styles = useStyles();
  const tone = isActive ? 'onEmber' : 'ink';
  return (
    <Touchable
      label={`${displayName} initiative, ${initiative ?? 'not set'}`}
      hitSlop={SLOP}
      onPress={() => controls.open(InitiativeSheet, {ids: [id]})}
      style={[styles.tile, isActive && styles.active]}>
      {initiative === null ? (
        <Icon name="flag" tone={tone} />
      ) : (
        <Subheading tone={tone}>{initiative}</Subheading>
      )}
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  tile: {
    minWidth: TOUCH_SIZE - 2 * SLOP,
    minHeight: TOUCH_SIZE - 2 * SLOP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
  active: {backgroundColor: colors.ember},
}));

export default memo(InitiativeTile);
