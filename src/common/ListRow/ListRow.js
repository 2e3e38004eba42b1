import {StyleSheet} from 'react-native';
import Icon from 'common/Icon/Icon';
import {Fill, Inline} from 'common/Layout/Layout';
import {Caption, Label} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import {TOUCH_SIZE, space} from 'theme/metrics';

/**
 * A row of a list. Its children follow the title and are pressed with it;
 * `controls` stand after them and are pressed by themselves.
 */
const ListRow = ({
  icon,
  title,
  label = title,
  caption,
  tone,
  controls,
  children,
  ...press
}) => {
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone} />}
      <Fill>
        <Label tone={tone}>{title}</Label>
        {caption ? <Caption>{caption}</Caption> : null}
      </Fill>
      {children}
    </>
  );
  return (
    <Inline>
      {press.onPress ? (
        <Touchable
          {...press}
          label={label}
          accessibilityHint={caption || undefined}
          style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <Inline style={styles.main}>{content}</Inline>
      )}
      {controls}
    </Inline>
  );
};

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_SIZE + space.xs,
    paddingVertical: 10,
  },
});

export default ListRow;
