import {View} from 'react-native';
import ListRow from 'common/ListRow/ListRow';
import Sheet from 'common/Sheet/Sheet';
import {useSheetSubmit} from 'common/Sheet/useSheetSubmit';

/** Items are `{title, icon, tone, onPress}`, or false to leave one out. */
const MenuSheet = ({title, items}) => {
  const {submit, error} = useSheetSubmit();
  return (
    <Sheet title={title} error={error}>
      <View>
        {items.filter(Boolean).map((item, index) => (
          <ListRow key={index} {...item} onPress={() => submit(item.onPress)} />
        ))}
      </View>
    </Sheet>
  );
};

export default MenuSheet;
