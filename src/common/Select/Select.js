import Field from 'common/Field/Field';
import Icon from 'common/Icon/Icon';
import {useInputStyles} from 'common/Input/styles';
import {Fill} from 'common/Layout/Layout';
import OptionSheet from 'common/OptionSheet/OptionSheet';
import {useSheet} from 'common/Sheet/useSheet';
import {Prose} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';

const PLACEHOLDER = 'Choose';

/** A field whose value is chosen in a sheet. A list `value` takes several. */
const Select = ({label, options, value, error, onChange}) => {
  const styles = useInputStyles();
  const sheet = useSheet();
  const chosen = options
    .filter(option => [value].flat().includes(option.value))
    .map(({title}) => title)
    .join(', ');

  const handlePress = () =>
    sheet.push(
      <OptionSheet
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />,
    );

  return (
    <Field label={label} error={error}>
      <Touchable
        label={`${label}: ${chosen || PLACEHOLDER}`}
        onPress={handlePress}
        style={[styles.box, styles.select, error && styles.invalid]}>
        <Fill>
          <Prose tone={chosen ? 'ink' : 'muted'}>{chosen || PLACEHOLDER}</Prose>
        </Fill>
        <Icon name="expand" tone="muted" />
      </Touchable>
    </Field>
  );
};

export default Select;
