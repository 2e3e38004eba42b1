import {ScrollView, View} from 'react-native';
import Button from 'common/Button/Button';
import ErrorText from 'common/ErrorText/ErrorText';
import {Stack} from 'common/Layout/Layout';
import {useSheet} from 'common/Sheet/useSheet';
import {useSheetSubmit} from 'common/Sheet/useSheetSubmit';
import {Body, Heading} from 'common/Text/Text';
import {radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

/** A centred question. Each of `choices` is `{title, variant, onChoose}`. */
const ConfirmDialog = ({
  title,
  message,
  choices = [],
  cancelTitle = 'Cancel',
}) => {
  const styles = useStyles();
  const sheet = useSheet();
  const {submit, error} = useSheetSubmit();
  return (
    <View style={styles.centre}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={sheet.back}
        style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.question}>
          <Heading role="heading">{title}</Heading>
          <Body>{message}</Body>
        </ScrollView>
        <Stack>
          <ErrorText message={error} />
          {choices.map(({title: choice, variant = 'danger', onChoose}) => (
            <Button
              key={choice}
              title={choice}
              variant={variant}
              onPress={() => submit(onChoose)}
            />
          ))}
          <Button title={cancelTitle} variant="outline" onPress={sheet.back} />
        </Stack>
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  question: {gap: space.sm},
}));

export default ConfirmDialog;
