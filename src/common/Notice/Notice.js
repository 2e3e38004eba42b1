import Icon from 'common/Icon/Icon';
import {Fill, Inline} from 'common/Layout/Layout';
import {Caption, Label, Title} from 'common/Text/Text';
import {TOUCH_SIZE, radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

/** A short message. `figure` is a number to show large, such as a roll's total. */
const Notice = ({icon = 'check', title, caption, figure, style}) => {
  const styles = useStyles();
  return (
    <Inline role="status" style={[styles.notice, style]}>
      {figure === undefined && <Icon name={icon} />}
      <Fill>
        <Label numberOfLines={figure === undefined ? 4 : 2}>{title}</Label>
        {caption ? <Caption numberOfLines={2}>{caption}</Caption> : null}
      </Fill>
      {figure !== undefined && <Title tone="accent">{figure}</Title>}
    </Inline>
  );
};

const useStyles = themedStyles(colors => ({
  notice: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderLeftWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.well,
  },
}));

export default Notice;
