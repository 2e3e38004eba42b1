import {memo} from 'react';
import Badge from 'common/Badge/Badge';
import {Fill, Inline} from 'common/Layout/Layout';
import {Caption, Subheading} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import {dotted} from 'rules/wording';
import {radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import {KINDS} from './kinds';

/** `controls` stand in place of the badge, and are pressed by themselves. */
const EntryRow = ({kind, entry, label = entry.name, controls, onPress}) => {
  const styles = useStyles();
  const {caption, badge} = KINDS[kind];
  return (
    <Inline style={styles.card}>
      <Touchable
        label={label}
        accessibilityHint={badge(entry)}
        onPress={() => onPress(entry)}
        style={styles.main}>
        <Fill>
          <Subheading>{entry.name}</Subheading>
          <Caption numberOfLines={2}>
            {dotted(controls && badge(entry), caption(entry))}
          </Caption>
        </Fill>
        {!controls && <Badge title={badge(entry)} />}
      </Touchable>
      {controls}
    </Inline>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    paddingRight: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingVertical: 10,
  },
}));

export default memo(EntryRow);
