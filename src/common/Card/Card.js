import {Children} from 'react';
import {View} from 'react-native';
import {Fill, Inline} from 'common/Layout/Layout';
import {Subheading} from 'common/Text/Text';
import {TOUCH_SIZE, radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

/** A white card. With `isList`, its children are rows with a line between them. */
const Card = ({title, action, isList = false, children}) => {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={styles.card}>
      {title && (
        <Inline style={styles.header}>
          <Fill>
            <Subheading role="heading">{title}</Subheading>
          </Fill>
          {action}
        </Inline>
      )}
      {isList || rows.length === 0 ? (
        rows.map((row, index) => (
          <View key={row.key} style={(title || index > 0) && styles.ruled}>
            {row}
          </View>
        ))
      ) : (
        <View style={[styles.body, !title && styles.untitled]}>{children}</View>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  header: {minHeight: TOUCH_SIZE},
  ruled: {borderTopWidth: 1, borderTopColor: colors.well},
  body: {gap: space.md, paddingBottom: space.md},
  untitled: {paddingTop: space.md},
}));

export default Card;
