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
  const style = [styles.main, controls && styles.besideControls];
  const main = press.onPress ? (
    <Touchable
      {...press}
      label={label}
      accessibilityHint={caption || undefined}
      style={style}>
      {content}
    </Touchable>
  ) : (
    <Inline style={style}>{content}</Inline>
  );
  return controls ? (
    <Inline>
      {main}
      {controls}
    </Inline>
  ) : (
    main
  );
};

const styles = StyleSheet.create({
  besideControls: {flex: 1},
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_SIZE + space.xs,
    paddingVertical: 10,
  },
});

export default ListRow;
