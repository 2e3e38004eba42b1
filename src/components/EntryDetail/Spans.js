import {Text} from 'react-native';
import {useRoll} from 'hooks/useRoll';
import {fonts} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

const NO_BREAK = '\u00a0';

const isBracketedRoll = (spans, index) =>
  spans[index]?.roll &&
  spans[index - 1]?.text.endsWith('(') &&
  spans[index + 1]?.text.startsWith(')');

// A roll's highlight stands in for its brackets, and "Cha" keeps its "+11" on one line.
const textBetweenRolls = (spans, index) => {
  const text = spans[index].text.slice(
    isBracketedRoll(spans, index - 1) ? 1 : 0,
    isBracketedRoll(spans, index + 1) ? -1 : undefined,
  );
  return spans[index + 1]?.roll ? text.replace(/ $/, NO_BREAK) : text;
};

// Runs of rules text, to go inside a type component. Dice roll and spells open.
// Both are links, the one role that TalkBack can press within a text.
const Spans = ({spans, rollLabel, onOpenSpell}) => {
  const styles = useStyles();
  const roll = useRoll();

  return spans.map((span, index) => {
    const emphasis = [
      span.isItalic && styles.italic,
      span.isBold && styles.bold,
    ];
    if (span.roll) {
      return (
        <Text
          key={index}
          role="link"
          aria-label={`Roll ${span.text}`}
          onPress={() => roll(span.roll, rollLabel)}
          style={styles.roll}>
          {` ${span.text} `.replaceAll(' ', NO_BREAK)}
        </Text>
      );
    }
    if (span.spellId) {
      return (
        <Text
          key={index}
          role="link"
          onPress={() => onOpenSpell(span.spellId)}
          style={[emphasis, styles.link]}>
          {span.text}
        </Text>
      );
    }
    const text = textBetweenRolls(spans, index);
    return span.isItalic || span.isBold ? (
      <Text key={index} style={emphasis}>
        {text}
      </Text>
    ) : (
      text
    );
  });
};

const useStyles = themedStyles(colors => ({
  italic: {fontFamily: fonts.italic},
  bold: {fontFamily: fonts.semiBold},
  roll: {
    fontFamily: fonts.semiBold,
    color: colors.accent,
    backgroundColor: colors.tint,
    borderRadius: 6,
  },
  link: {color: colors.accent, textDecorationLine: 'underline'},
}));

export default Spans;
