import {ActivityIndicator} from 'react-native';
import {Inline} from 'common/Layout/Layout';
import {Body} from 'common/Text/Text';
import {useTheme} from 'theme/useTheme';

const Working = ({title}) => (
  <Inline aria-live="polite">
    <ActivityIndicator aria-label={title} color={useTheme().accent} />
    <Body tone="muted">{title}</Body>
  </Inline>
);

export default Working;
