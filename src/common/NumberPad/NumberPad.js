import {memo} from 'react';
import Icon from 'common/Icon/Icon';
import {Inline, Stack} from 'common/Layout/Layout';
import {Heading} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import {TOUCH_SIZE, radius} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

const NAMED_KEYS = {
  clear: {label: 'Clear', face: <Heading>C</Heading>},
  sign: {label: 'Plus or minus', face: <Heading>±</Heading>},
  erase: {label: 'Erase', face: <Icon name="backspace" size={22} />},
};

/** Reports each key; `useNumberEntry` turns the keys into a number. */
const NumberPad = ({isSigned = false, onKey}) => {
  const styles = useStyles();
  const rows = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [isSigned ? 'sign' : 'clear', '0', 'erase'],
  ];
  return (
    <Stack>
      {rows.map(keys => (
        <Inline key={keys[0]}>
          {keys.map(key => (
            <Touchable
              key={key}
              label={NAMED_KEYS[key]?.label ?? key}
              onPress={() => onKey(key)}
              style={styles.key}>
              {NAMED_KEYS[key]?.face ?? <Heading>{key}</Heading>}
            </Touchable>
          ))}
        </Inline>
      ))}
    </Stack>
  );
};

const useStyles = themedStyles(colors => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
}));

export default memo(NumberPad);
