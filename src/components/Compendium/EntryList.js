import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {useIsKeyboardOpen} from 'common/AppFrame/useIsKeyboardOpen';
import Button from 'common/Button/Button';
import CardList from 'common/CardList/CardList';
import EmptyState from 'common/EmptyState/EmptyState';
import FailureState from 'common/EmptyState/FailureState';
import {Fill, Stack} from 'common/Layout/Layout';
import SearchField from 'common/SearchField/SearchField';
import {space} from 'theme/metrics';
import FilterBar from './FilterBar';
import {KINDS} from './kinds';

/** The search field, filter chips and results of a `useEntrySearch`. */
const EntryList = ({search, renderItem, fieldRef}) => {
  const {kind, typed, setTyped, filters, setFilters, query} = search;
  const list = useRef(null);
  // Above a keyboard the results need the room, unless a filter is narrowing them.
  const showsFilters =
    !useIsKeyboardOpen() ||
    Object.values(filters).some(value => value !== null);

  useEffect(() => {
    list.current?.scrollToTop();
  }, [typed, filters]);

  const handleClear = () => {
    setTyped('');
    setFilters({});
  };

  return (
    <Fill>
      <Stack style={styles.controls}>
        <SearchField
          ref={fieldRef}
          placeholder={search.count && 'Search, or try “4 gob”'}
          label={`Search ${kind}`}
          value={typed}
          onChangeText={setTyped}
        />
        {showsFilters && (
          <FilterBar
            kind={kind}
            filters={KINDS[kind].filters}
            chosen={filters}
            onChange={setFilters}
          />
        )}
      </Stack>
      {query.status === 'failed' && <FailureState onRetry={query.reload} />}
      {query.data?.count === 0 && (
        <EmptyState
          icon="search"
          title="No matches"
          message="Try a shorter name or fewer filters.">
          <Button title="Clear filters" onPress={handleClear} />
        </EmptyState>
      )}
      {query.data?.count > 0 && (
        <CardList
          ref={list}
          data={query.data.rows}
          renderItem={renderItem}
          onEndReached={query.loadRest}
        />
      )}
    </Fill>
  );
};

const styles = StyleSheet.create({
  controls: {paddingHorizontal: space.lg, paddingBottom: space.sm},
});

export default EntryList;
