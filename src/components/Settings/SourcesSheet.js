import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import ConfirmDialog from 'common/ConfirmDialog/ConfirmDialog';
import Hint from 'common/Hint/Hint';
import IconButton from 'common/IconButton/IconButton';
import ListRow from 'common/ListRow/ListRow';
import {notify} from 'common/Notice/notify';
import Sheet from 'common/Sheet/Sheet';
import {useSheet} from 'common/Sheet/useSheet';
import {describeCounts} from 'components/Import/describeCounts';
import {useQuery} from 'hooks/useQuery';
import {countOf, listOf} from 'rules/wording';
import {loadSources, removeSource} from 'store/actions';

const describeKept = kept =>
  [
    'These monsters stay, because encounters use them:',
    ...kept.map(({name, encounters}) => `${name}, in ${listOf(encounters)}`),
  ].join('\n• ');

/** Each book that the user's own entries come from, with a way to remove it whole. */
const SourcesSheet = () => {
  const dispatch = useDispatch();
  const sheet = useSheet();
  const {data: sources, error} = useQuery(loadSources);

  const remove = async source => {
    const {removed, kept} = await dispatch(removeSource(source));
    const title = `${countOf(removed, 'entry', 'entries')} removed`;
    if (kept.length > 0) {
      sheet.open(
        <ConfirmDialog
          title={title}
          message={describeKept(kept)}
          cancelTitle="Close"
        />,
      );
    } else {
      notify({title});
    }
  };

  const askToRemove = ({source, ...counts}) =>
    sheet.push(
      <ConfirmDialog
        title={`Remove ${source}?`}
        message={`This deletes ${describeCounts(
          counts,
        )}, except monsters that an encounter uses.`}
        choices={[{title: 'Remove source', onChoose: () => remove(source)}]}
      />,
    );

  return (
    <Sheet title="Your sources" error={error}>
      <View>
        {sources?.map(entry => (
          <ListRow
            key={entry.source}
            title={entry.source}
            caption={describeCounts(entry)}
            controls={
              <IconButton
                icon="trash"
                tone="danger"
                label={`Remove ${entry.source}`}
                onPress={() => askToRemove(entry)}
              />
            }
          />
        ))}
        {sources?.length === 0 && (
          <Hint>
            Books that you import, and your homebrew, will be listed here.
          </Hint>
        )}
      </View>
    </Sheet>
  );
};

export default SourcesSheet;
