import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {searchColleagues} from '../../parsing';
import {selectNameIndex} from '../../store/directory/directorySelectors';
import {selectSuggestedColleagues} from '../../store/directory/selectSuggestedColleagues';
import {selectRecentRecipients} from '../../store/messages/messageSelectors';
import {SPACING} from '../../theme';
import ColleagueButton from '../ColleagueButton';
import NoSearchResults from '../NoSearchResults';
import SearchField from '../SearchField';
import SectionHeading from '../SectionHeading';

const MAX_RESULT_COUNT = 50;

// Searches the directory as the user types. Before any typing it lists recent recipients.
const RecipientSearch = ({onSelect}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const nameIndex = useSelector(selectNameIndex);
  const recentRecipients = useSelector(selectRecentRecipients);
  const suggestedColleagues = useSelector(selectSuggestedColleagues);
  const results = useMemo(
    () => searchColleagues(query, nameIndex, MAX_RESULT_COUNT),
    [nameIndex, query],
  );

  const hasQuery = query.trim() !== '';
  const defaultSection =
    recentRecipients.length > 0
      ? {title: t('search.recent'), colleagues: recentRecipients}
      : {title: t('search.all'), colleagues: suggestedColleagues};

  return (
    <>
      <SearchField autoFocus value={query} onChangeText={setQuery} />
      <FlatList
        data={hasQuery ? results : defaultSection.colleagues}
        renderItem={({item}) => <ColleagueButton colleague={item} onSelect={onSelect} />}
        ListHeaderComponent={hasQuery ? null : <SectionHeading title={defaultSection.title} />}
        ListEmptyComponent={NoSearchResults}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACING.md},
});

export default RecipientSearch;
