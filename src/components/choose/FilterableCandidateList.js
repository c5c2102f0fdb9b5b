import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {searchColleagues} from '../../parsing';
import {selectNameIndex} from '../../store/directory/directorySelectors';
import {SPACING} from '../../theme';
import NoSearchResults from '../NoSearchResults';
import SearchField from '../SearchField';
import CandidateCard from './CandidateCard';

// Keeps the order of `candidates`, which ranks them by what was said.
function filterCandidates(candidates, query, nameIndex) {
  if (query.trim() === '') {
    return candidates;
  }
  const matchingIds = new Set(searchColleagues(query, nameIndex, Infinity).map(({id}) => id));
  return candidates.filter(({colleague}) => matchingIds.has(colleague.id));
}

// A long list of matches under a filter field.
const FilterableCandidateList = ({candidates, onSelect}) => {
  const [query, setQuery] = useState('');
  const nameIndex = useSelector(selectNameIndex);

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
