import {memo} from 'react';
import {Platform, View} from 'react-native';
import {useIsKeyboardOpen} from 'common/AppFrame/useIsKeyboardOpen';
import Icon from 'common/Icon/Icon';
import {Caption} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import {TOUCH_SIZE, column, radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import {TABS} from './tabs';

// iOS has no trait for a tab, and would read one as plain text.
const TAB_ROLE = Platform.select({ios: 'button', default: 'tab'});

const TabBar = ({activeIndex, navigation, bottomInset}) => {
  const styles = useStyles();
  if (useIsKeyboardOpen()) {
    return null;
  }

  const handlePress = index => {
    const route = navigation.getState().routes[index];
    // On the active tab, this event returns its stack to the first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (index !== activeIndex) {
      navigation.navigate(route.name);
    }
  };

  return (
    <View style={[styles.bar, {paddingBottom: bottomInset}]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({name, title, icon}, index) => {
          const isActive = index === activeIndex;
          const tone = isActive ? 'onEmber' : 'tabIdle';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              label={title}
              aria-selected={isActive}
              onPress={() => handlePress(index)}
              style={[styles.tab, isActive && styles.active]}>
              <Icon name={icon} size={22} tone={tone} />
              <Caption
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.title}>
                {title}
              </Caption>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {backgroundColor: colors.tabBar},
  tabs: {
    ...column,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  // Tabs are as wide as their titles need, so five fit a 320-point phone unclipped.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_SIZE - space.xs,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  active: {backgroundColor: colors.ember},
  title: {fontSize: 10},
}));

export default memo(TabBar);
