import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';
import Icon from 'common/Icon/Icon';
import {Tag} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import {radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

const ACTION_WIDTH = 96;

/** A card that opens on a tap, and shows menu-style `actions` when swiped left. */
const SwipeRow = ({id, label, actions, onPress, children}) => {
  const styles = useStyles();
  const swipeable = useRef(null);
  const [revealedId, setRevealedId] = useState(null);

  // A list reuses its rows, and one must not arrive already swiped open.
  useEffect(() => {
    if (revealedId !== null && revealedId !== id) {
      swipeable.current.reset();
      setRevealedId(null);
    }
  }, [id, revealedId]);

  const choose = action => {
    swipeable.current.close();
    setRevealedId(null);
    action.onPress();
  };

  // The tray keeps its width for the gesture, but its buttons wait for a swipe.
  const renderTray = () => (
    <View style={[styles.tray, {width: actions.length * ACTION_WIDTH}]}>
      {revealedId === id &&
        actions.map(action => (
          <Touchable
            key={action.title}
            label={action.title}
            onPress={() => choose(action)}
            style={styles.action}>
            <Icon name={action.icon} tone={action.tone} />
            <Tag tone={action.tone}>{action.title}</Tag>
          </Touchable>
        ))}
    </View>
  );

  const handlePress = () => {
    // Letting go of a swipe is no tap.
    if (revealedId !== id) {
      onPress();
    }
  };

  const handleAccessibilityAction = ({nativeEvent}) =>
    actions.find(({title}) => title === nativeEvent.actionName).onPress();

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.row}
      overshootRight={false}
      renderRightActions={renderTray}
      onSwipeableOpenStartDrag={() => setRevealedId(id)}
      onSwipeableClose={() => setRevealedId(null)}>
      <Touchable
        label={label}
        accessibilityActions={actions.map(({title}) => ({
          name: title,
          label: title,
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={handlePress}
        style={styles.card}>
        {children}
      </Touchable>
    </Swipeable>
  );
};

const useStyles = themedStyles(colors => ({
  row: {marginBottom: space.sm},
  card: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  tray: {flexDirection: 'row'},
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginLeft: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));

export default SwipeRow;
