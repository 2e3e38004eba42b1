import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Choices from 'common/Choices/Choices';
import {toOptions} from 'common/Choices/toOptions';
import EmptyState from 'common/EmptyState/EmptyState';
import {Inline} from 'common/Layout/Layout';
import OptionSheet from 'common/OptionSheet/OptionSheet';
import Dock from 'common/Screen/Dock';
import Page from 'common/Screen/Page';
import {useSheet} from 'common/Sheet/useSheet';
import {useQuery} from 'hooks/useQuery';
import {useSave} from 'hooks/useSave';
import {ANCESTRIES, GENDERS} from 'rules/names';
import {
  inventNames,
  loadFavoriteNames,
  toggleFavoriteName,
} from 'store/actions';
import NameRow from './NameRow';

const NamesTool = ({renderScreen}) => {
  const dispatch = useDispatch();
  const save = useSave();
  const sheet = useSheet();
  const [ancestry, setAncestry] = useState('Human');
  const [gender, setGender] = useState('any');
  const [names, setNames] = useState([]);
  const {data: favorites = [], reload} = useQuery(loadFavoriteNames);

  const renderRow = (entry, caption) => (
    <NameRow
      key={entry.id ?? entry.name}
      name={entry.name}
      caption={caption}
      isFavorite={favorites.some(
        each => each.name === entry.name && each.ancestry === entry.ancestry,
      )}
      onToggle={() => save(toggleFavoriteName(entry)).then(reload)}
    />
  );

  const handleAncestry = () =>
    sheet.open(
      <OptionSheet
        title="Ancestry"
        options={toOptions(ANCESTRIES)}
        value={ancestry}
        onChange={setAncestry}
      />,
    );

  const content =
    names.length + favorites.length > 0 ? (
      <Page>
        {names.length > 0 && (
          <Card isList title={`${names[0].ancestry} names`}>
            {names.map(entry => renderRow(entry))}
          </Card>
        )}
        {favorites.length > 0 && (
          <Card isList title="Favourites">
            {favorites.map(entry => renderRow(entry, entry.ancestry))}
          </Card>
        )}
      </Page>
    ) : (
      <EmptyState
        icon="person"
        title="No names yet"
        message="Choose an ancestry. Tap a name to copy it, or star it to keep it."
      />
    );

  const dock = (
    <Dock>
      <Choices
        label="Gender"
        options={toOptions(GENDERS)}
        value={gender}
        onChange={setGender}
      />
      <Inline wrap>
        <Button
          grow
          title={ancestry}
          label={`Ancestry: ${ancestry}`}
          icon="expand"
          variant="outline"
          onPress={handleAncestry}
        />
        <Button
          grow
          title="Generate 10 names"
          onPress={() => setNames(dispatch(inventNames({ancestry, gender})))}
        />
      </Inline>
    </Dock>
  );

  return renderScreen(content, dock);
};

export default NamesTool;
