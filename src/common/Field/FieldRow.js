import {Children} from 'react';
import {StyleSheet} from 'react-native';
import {Fill, Inline} from 'common/Layout/Layout';

/** Short fields side by side, in equal widths. */
const FieldRow = ({children}) => (
  <Inline style={styles.row}>
    {Children.toArray(children).map(field => (
      <Fill key={field.key}>{field}</Fill>
    ))}
  </Inline>
);

const styles = StyleSheet.create({row: {alignItems: 'flex-start'}});

export default FieldRow;
