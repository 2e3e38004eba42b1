import Icon from 'common/Icon/Icon';
import {Fill} from 'common/Layout/Layout';
import {Caption} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import {TOUCH_SIZE, radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

/** A defence with a condition attached, which only the GM can rule on. */
const QualifiedDefence = ({draft, target}) => {
  const styles = useStyles();
  const wording = draft.outcomeFor(target).qualified.join('. ');
  return (
    wording !== '' && (
      <Touchable
        role="checkbox"
        aria-checked={target.accepted}
        label={wording}
        onPress={() => draft.toggleMark(target.id, 'accepted')}
        style={styles.ruling}>
        <Icon
          name={target.accepted ? 'checked' : 'unchecked'}
          tone={target.accepted ? 'accent' : 'ink'}
        />
        <Fill>
          <Caption tone="ink">{wording}</Caption>
        </Fill>
      </Touchable>
    )
  );
};

const useStyles = themedStyles(colors => ({
  ruling: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_SIZE,
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
}));

export default QualifiedDefence;
