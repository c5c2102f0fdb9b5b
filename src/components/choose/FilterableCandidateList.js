import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {createNameIndex, searchColleagues} from '../../parsing';
import {SPACING} from '../../theme';
import NoSearchResults from '../NoSearchResults';
import SearchField from '../SearchField';
import CandidateCard from './CandidateCard';

// Keeps the order of `candidates`, which ranks them by what was said.
function filterCandidates(candidates, query, nameIndex) {
  if (query.trim() === '') {
    return candidates;
  }
  const matches = new Set(searchColleagues(query, nameIndex, candidates.length));
  return candidates.filter(({colleague}) => matches.has(colleague));
}

// A long list of matches under a filter field.
const FilterableCandidateList = ({candidates, onSelect}) => {
  const [query, setQuery] = useState('');
  const nameIndex = useMemo(
    () => createNameIndex(candidates.map(({colleague}) => colleague)),
    [candidates],
  );

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} />
      <BottomSheetFlatList
        data={filterCandidates(candidates, query, nameIndex)}
        keyExtractor={({colleague}) => colleague.id}
        renderItem={({item}) => <CandidateCard candidate={item} onSelect={onSelect} />}
        ListEmptyComponent={NoSearchResults}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACING.md},
});

export default FilterableCandidateList;
