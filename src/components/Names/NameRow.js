import {useDispatch} from 'react-redux';
import Icon from 'common/Icon/Icon';
import IconButton from 'common/IconButton/IconButton';
import ListRow from 'common/ListRow/ListRow';
import {notify} from 'common/Notice/notify';
import {copyText} from 'store/actions';

const NameRow = ({name, caption, isFavorite, onToggle}) => {
  const dispatch = useDispatch();

  const handleCopy = () => {
    dispatch(copyText(name));
    notify({icon: 'copy', title: `Copied ${name}`});
  };

  return (
    <ListRow
      title={name}
      label={`Copy ${name}`}
      caption={caption}
      onPress={handleCopy}
      controls={
        <IconButton
          role="checkbox"
          aria-checked={isFavorite}
          label={`Favourite ${name}`}
          icon="star"
          tone={isFavorite ? 'accent' : 'muted'}
          isFilled={isFavorite}
          onPress={onToggle}
        />
      }>
      <Icon name="copy" tone="muted" />
    </ListRow>
  );
};

export default NameRow;
