import IconButton from 'common/IconButton/IconButton';
import {useSheet} from 'common/Sheet/useSheet';
import MenuSheet from './MenuSheet';

/** The menu button of a header. */
const MenuButton = ({title, items}) => {
  const sheet = useSheet();
  const handlePress = () =>
    sheet.open(<MenuSheet title={title} items={items} />);
  return <IconButton icon="more" label="More actions" onPress={handlePress} />;
};

export default MenuButton;
