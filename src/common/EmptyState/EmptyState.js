import {ScrollView, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import {Body, Heading} from 'common/Text/Text';
import {space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

/** Says why there is nothing to show. Its children say what to do next. */
const EmptyState = ({icon, title, message, children}) => {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} tone="accent" />
      </View>
      <Heading style={styles.centred}>{title}</Heading>
      <Body tone="muted" style={styles.message}>
        {message}
      </Body>
      {children}
    </ScrollView>
  );
};

const useStyles = themedStyles(colors => ({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  disc: {padding: 20, borderRadius: 36, backgroundColor: colors.tint},
  centred: {textAlign: 'center'},
  message: {maxWidth: 320, marginBottom: space.sm, textAlign: 'center'},
}));

export default EmptyState;
