import {Tag} from 'common/Text/Text';
import {radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import {hueOf} from './hues';

const Badge = ({title, hue = hueOf(title)}) => {
  const styles = useStyles();
  return <Tag style={[styles.badge, styles[hue]]}>{title}</Tag>;
};

const useStyles = themedStyles(({hues}) => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  ...Object.fromEntries(
    Object.entries(hues).map(([hue, {ink, fill}]) => [
      hue,
      {color: ink, backgroundColor: fill},
    ]),
  ),
}));

export default Badge;
