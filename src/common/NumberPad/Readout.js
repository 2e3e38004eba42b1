import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from 'common/Notice/announce';
import {Display, Label} from 'common/Text/Text';

/** What has been typed on a NumberPad. */
const Readout = ({text, caption}) => {
  useAnnouncement(text);
  return (
    <View style={styles.readout}>
      <Display tone={text ? 'ink' : 'muted'}>{text || '0'}</Display>
      {caption ? <Label tone="accent">{caption}</Label> : null}
    </View>
  );
};

const styles = StyleSheet.create({readout: {alignItems: 'center'}});

export default Readout;
