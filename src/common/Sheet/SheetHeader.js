import {memo} from 'react';
import {StyleSheet} from 'react-native';
import IconButton from 'common/IconButton/IconButton';
import {Fill, Inline} from 'common/Layout/Layout';
import {Caption, Heading} from 'common/Text/Text';
import {space} from 'theme/metrics';

const SheetHeader = ({title, caption, onClose}) => (
  <Inline style={styles.header}>
    <Fill>
      <Heading role="heading" numberOfLines={2}>
        {title}
      </Heading>
      {caption ? <Caption numberOfLines={2}>{caption}</Caption> : null}
    </Fill>
    <IconButton icon="close" label="Close" onPress={onClose} />
  </Inline>
);

const styles = StyleSheet.create({
  header: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
});

export default memo(SheetHeader);
