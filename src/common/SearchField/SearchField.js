import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import IconButton from 'common/IconButton/IconButton';
import Input from 'common/Input/Input';
import {TOUCH_SIZE, space} from 'theme/metrics';

const SearchField = ({
  ref,
  label,
  placeholder = label,
  value,
  onChangeText,
}) => (
  <View style={styles.field}>
    <Input
      ref={ref}
      kind="search"
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      style={styles.input}
    />
    <View style={styles.icon}>
      <Icon name="search" tone="muted" />
    </View>
    {value !== '' && (
      <IconButton
        icon="close"
        label="Clear search"
        onPress={() => onChangeText('')}
        style={styles.clear}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {justifyContent: 'center'},
  input: {paddingLeft: 40, paddingRight: TOUCH_SIZE},
  icon: {position: 'absolute', left: space.md, pointerEvents: 'none'},
  clear: {position: 'absolute', right: 0},
});

export default memo(SearchField);
