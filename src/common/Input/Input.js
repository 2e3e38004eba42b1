import {useEffect, useImperativeHandle, useRef} from 'react';
import {Platform, TextInput} from 'react-native';
import {forgetLastTap} from 'common/Touchable/isStrayTap';
import {useTheme} from 'theme/useTheme';
import {useInputStyles} from './styles';

const VERBATIM = {autoCapitalize: 'none', autoCorrect: false};

// The right keyboard for each kind of text.
const KINDS = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  prose: {multiline: true},
  number: {
    keyboardType: 'number-pad',
    returnKeyType: 'done',
    selectTextOnFocus: true,
  },
  // The iOS number pad has no minus key.
  signed: {
    keyboardType: Platform.select({
      ios: 'numbers-and-punctuation',
      default: 'numeric',
    }),
    selectTextOnFocus: true,
  },
  code: VERBATIM,
  search: {...VERBATIM, returnKeyType: 'search'},
  address: {...VERBATIM, keyboardType: 'url'},
};

const Input = ({
  ref,
  autoFocus,
  label,
  kind = 'text',
  isInvalid,
  style,
  ...props
}) => {
  const styles = useInputStyles();
  const colors = useTheme();
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);

  // On iOS the native autoFocus ignores selectTextOnFocus, and focus() does not.
  useEffect(() => {
    if (autoFocus) {
      input.current.focus();
    }
  }, [autoFocus]);

  return (
    <TextInput
      ref={input}
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      onChange={forgetLastTap}
      {...KINDS[kind]}
      {...props}
      style={[
        styles.box,
        styles.text,
        kind === 'prose' && styles.multiline,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
};

export default Input;
