import {StyleSheet} from 'react-native';
import CardList from 'common/CardList/CardList';
import Hint from 'common/Hint/Hint';
import Sheet from 'common/Sheet/Sheet';
import {Body, Subheading} from 'common/Text/Text';
import {useQuery} from 'hooks/useQuery';
import {loadFightLog} from 'store/actions';
import {space} from 'theme/metrics';

const FightLogSheet = ({encounterId}) => {
  const {data: lines, error} = useQuery(loadFightLog, encounterId);

  const renderItem = ({item, index}) => (
    <>
      {item.round !== lines[index - 1]?.round && (
        <Subheading role="heading" tone="accent" style={styles.round}>
          Round {item.round}
        </Subheading>
      )}
      <Body style={styles.line}>{item.label}</Body>
    </>
  );

  return (
    <Sheet
      listLength={lines?.length ?? 0}
      title="Fight log"
      caption="Newest first"
      error={error}>
      <CardList
        data={lines}
        renderItem={renderItem}
        ListEmptyComponent={lines && <Hint>Nothing has happened yet.</Hint>}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  round: {paddingVertical: space.xs},
  line: {marginBottom: space.sm},
});

export default FightLogSheet;
