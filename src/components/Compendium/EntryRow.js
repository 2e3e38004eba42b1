import {memo} from 'react';
import Badge from 'common/Badge/Badge';
import {Fill, Inline} from 'common/Layout/Layout';
import {Caption, Subheading} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import {dotted} from 'rules/wording';
import {radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import {KINDS} from './kinds';

/** `onPress` is given the id. `controls` stand in place of the badge, and are pressed by themselves. */
const EntryRow = ({kind, entry, label = entry.name, controls, onPress}) => {
  const styles = useStyles();
  const {caption, badge} = KINDS[kind];
  const main = (
    <Touchable
      label={label}
      accessibilityHint={badge(entry)}
      onPress={() => onPress(entry.id)}
      style={[styles.main, controls ? styles.besideControls : styles.card]}>
      <Fill>
        <Subheading>{entry.name}</Subheading>
        <Caption numberOfLines={2}>
          {dotted(controls && badge(entry), caption(entry))}
        </Caption>
      </Fill>
      {!controls && <Badge title={badge(entry)} />}
    </Touchable>
  );
  return controls ? (
    <Inline style={styles.card}>
      {main}
      {controls}
    </Inline>
  ) : (
    main
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    marginBottom: space.sm,
    paddingRight: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  besideControls: {flex: 1},
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingVertical: 10,
  },
}));

export default memo(EntryRow);
