import {memo} from 'react';
import {StyleSheet} from 'react-native';
import IconButton from 'common/IconButton/IconButton';
import {Fill, Inline} from 'common/Layout/Layout';
import {Body, Caption, Heading, Title} from 'common/Text/Text';
import {space} from 'theme/metrics';

/** Large on a tab's first screen, and smaller beside a back button. */
const Header = ({title, caption, actions, onBack}) => {
  const [Name, Detail] = onBack ? [Heading, Caption] : [Title, Body];
  return (
    <Inline style={[styles.header, onBack && styles.inner]}>
      {onBack && (
        <IconButton
          icon="back"
          label="Back"
          repeatKey="back"
          onPress={onBack}
        />
      )}
      <Fill>
        <Name role="heading" numberOfLines={2}>
          {title}
        </Name>
        {caption ? (
          <Detail tone="muted" numberOfLines={2}>
            {caption}
          </Detail>
        ) : null}
      </Fill>
      {actions}
    </Inline>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  inner: {gap: 0, paddingHorizontal: space.xs},
});

export default memo(Header);
