import {useContext, useEffect} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardOpen} from 'common/AppFrame/useIsKeyboardOpen';
import ErrorText from 'common/ErrorText/ErrorText';
import {Inline, Stack} from 'common/Layout/Layout';
import {radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import SheetHeader from './SheetHeader';
import {SheetLayerContext, useSheet} from './useSheet';

const ROW_HEIGHT = 62;
const SCREENFUL = 20;

// A list can't size itself, so it asks for about what it needs, plus a spare row.
const heightFor = rows => (Math.min(rows, SCREENFUL) + 1) * ROW_HEIGHT;

/**
 * A bottom sheet's frame: a title, content that scrolls, and a docked footer.
 * With `listLength` its child is a list of that many rows, and scrolls itself.
 * With `holdsCards` it has the page's colour, for cards to stand on.
 */
const Sheet = ({
  title,
  caption,
  footer,
  error,
  isDirty = false,
  listLength,
  holdsCards = false,
  children,
}) => {
  const styles = useStyles();
  const sheet = useSheet();
  const layer = useContext(SheetLayerContext);
  const insets = useSafeAreaInsets();
  const bottom = useIsKeyboardOpen() ? 0 : insets.bottom;

  useEffect(() => {
    layer.isDirty = isDirty;
  }, [layer, isDirty]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={sheet.dismiss}
      style={[
        styles.sheet,
        holdsCards && styles.page,
        {paddingBottom: bottom + space.md},
      ]}>
      <SheetHeader title={title} caption={caption} onClose={sheet.dismiss} />
      {listLength !== undefined ? (
        <View style={[styles.list, {height: heightFor(listLength)}]}>
          {children}
        </View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {(footer || error) && (
        <Stack style={styles.footer}>
          <ErrorText message={error} />
          <Inline wrap>{footer}</Inline>
        </Stack>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  list: {flexShrink: 1},
  page: {backgroundColor: colors.page},
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  footer: {paddingHorizontal: space.lg, paddingTop: space.sm},
}));

export default Sheet;
