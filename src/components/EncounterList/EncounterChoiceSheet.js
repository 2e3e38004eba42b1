import CardList from 'common/CardList/CardList';
import Hint from 'common/Hint/Hint';
import Icon from 'common/Icon/Icon';
import ListRow from 'common/ListRow/ListRow';
import Sheet from 'common/Sheet/Sheet';
import {useSheetSubmit} from 'common/Sheet/useSheetSubmit';
import {useQuery} from 'hooks/useQuery';
import {loadEncounterNames} from 'store/actions';
import {statusOf} from './encounterWording';

/** Asks which encounter something should go to. `onChoose` saves it there. */
const EncounterChoiceSheet = ({
  title,
  onlyDrafts = false,
  onChoose,
  renderActions,
}) => {
  const {submit, error} = useSheetSubmit();
  const {data, error: loadError} = useQuery(loadEncounterNames, {onlyDrafts});

  const renderItem = ({item}) => (
    <ListRow
      title={item.name}
      caption={statusOf(item)}
      onPress={() => submit(() => onChoose(item))}>
      <Icon name="add" tone="accent" />
    </ListRow>
  );

  return (
    <Sheet
      listLength={data?.length ?? 0}
      title={title}
      error={error ?? loadError}
      footer={renderActions?.(submit)}>
      <CardList
        data={data}
        renderItem={renderItem}
        ListEmptyComponent={
          data && (
            <Hint>
              {onlyDrafts
                ? 'No drafts yet.'
                : 'No encounters yet. Make one in the Encounters tab.'}
            </Hint>
          )
        }
      />
    </Sheet>
  );
};

export default EncounterChoiceSheet;
