import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import EditForm from '../components/edit/EditForm';
import RecipientSearch from '../components/edit/RecipientSearch';
import ScreenLayout from '../components/layout/ScreenLayout';
import {useBottomPadding} from '../hooks/useBottomPadding';
import {useRetainedSelector} from '../hooks/useRetainedSelector';
import {ROUTES} from '../navigation/routes';
import {selectDraft, selectHasUnsavedText} from '../store/draft/draftSelectors';
import {editsChanged, editsDiscarded} from '../store/draft/draftSlice';
import {SPACING} from '../theme';

// Changes the draft's recipient and body.
const EditScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const paddingBottom = useBottomPadding();
  const edits = useRetainedSelector(state => selectDraft(state).edits);
  const hasUnsavedText = useSelector(selectHasUnsavedText);
  const [isSearching, setIsSearching] = useState(false);

  const canSwipeBack = !isSearching && !hasUnsavedText;
  useEffect(
    () => navigation.setOptions({gestureEnabled: canSwipeBack}),
    [canSwipeBack, navigation],
  );
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(editsDiscarded())),
    [dispatch, navigation],
  );

  const handleBack = () => {
    Keyboard.dismiss();
    if (isSearching) {
      setIsSearching(false);
    } else if (hasUnsavedText) {
      navigation.navigate(ROUTES.discardEdits);
    } else {
      dispatch(editsDiscarded());
    }
  };

  const changeRecipient = recipient => {
    dispatch(editsChanged({recipient}));
    setIsSearching(false);
  };

  if (!edits) {
    return null;
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the padding for it is taken back.
      keyboardVerticalOffset={SPACING.md - paddingBottom}
      style={styles.screen}>
      <ScreenLayout title={t(isSearching ? 'choose.title' : 'edit.title')} onBack={handleBack}>
        <View style={[styles.content, {paddingBottom}]}>
          {isSearching ? (
            <RecipientSearch onSelect={changeRecipient} />
          ) : (
            <EditForm edits={edits} onSearchRecipient={() => setIsSearching(true)} />
          )}
        </View>
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flex: 1, gap: SPACING.md, padding: SPACING.lg},
});

export default EditScreen;
