import {Switch} from 'react-native';
import ListRow from 'common/ListRow/ListRow';
import {useTheme} from 'theme/useTheme';

const SwitchRow = ({title, caption, isOn, onChange}) => {
  const colors = useTheme();
  return (
    <ListRow
      title={title}
      caption={caption}
      controls={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{false: colors.outline, true: colors.accent}}
          thumbColor={colors.thumb}
        />
      }
    />
  );
};

export default SwitchRow;
