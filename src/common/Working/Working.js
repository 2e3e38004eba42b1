import {ActivityIndicator} from 'react-native';
import {Inline} from 'common/Layout/Layout';
import {useAnnouncement} from 'common/Notice/announce';
import {Body} from 'common/Text/Text';
import {useTheme} from 'theme/useTheme';

const Working = ({title}) => {
  useAnnouncement(title);
  return (
    <Inline>
      <ActivityIndicator aria-label={title} color={useTheme().accent} />
      <Body tone="muted">{title}</Body>
    </Inline>
  );
};

export default Working;
