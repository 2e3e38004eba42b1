import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import {space} from 'theme/metrics';

// A new first row must come into view, not push in above it.
const FOLLOW_THE_TOP = {disabled: true};

// Every row drawn beyond the edge is one more to redraw on a keystroke or a turn.
const DRAW_DISTANCE = 150;

// About a screenful. By default a new list is drawn and measured two rows at a time.
const FIRST_DRAW = {initialDrawBatchSize: 8};

const idOf = ({id}) => id;

/** A long list of cards, of which only those in view are drawn. Each brings its own margin. */
const CardList = props => (
  <FlashList
    keyExtractor={idOf}
    drawDistance={DRAW_DISTANCE}
    overrideProps={FIRST_DRAW}
    keyboardShouldPersistTaps="handled"
    onEndReachedThreshold={1}
    maintainVisibleContentPosition={FOLLOW_THE_TOP}
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.lg, paddingBottom: space.lg},
});

export default CardList;
