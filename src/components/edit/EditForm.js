import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useMountGuard} from '../../hooks/useMountGuard';
import {editsChanged} from '../../store/draft/draftSlice';
import {saveEdits, sendEdits} from '../../store/draft/editThunks';
import {SPACING} from '../../theme';
import {getBodyLength, getValidationError, MAX_BODY_LENGTH} from '../../utils/draftValidation';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import FontScaleLimit from '../FontScaleLimit';
import Row from '../Row';
import TextField from '../TextField';
import RecipientField from './RecipientField';

// The recipient, the body with its counter, and Save and Send.
const EditForm = ({edits, onSearchRecipient}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const bodyLength = getBodyLength(edits.body);
  const excessLength = bodyLength - MAX_BODY_LENGTH;
  const validationError = getValidationError(edits);
  const errorText = validationError && t(`edit.errors.${validationError}`, {count: excessLength});
  useAnnouncement(errorText, validationError);
  // Send appears in the position of Countdown's Edit button, where a double tap would hit it.
  const sendMessage = useMountGuard(() => dispatch(sendEdits()));

  const isDisabled = validationError !== null;
  const buttons = [
    {label: t('edit.save'), isDisabled, onPress: () => dispatch(saveEdits())},
    {label: t('edit.send'), icon: 'send', tone: 'accent', isDisabled, onPress: sendMessage},
  ];
  const counter = (
    <AppText variant="caption" color={excessLength > 0 ? 'errorText' : 'textSecondary'}>
      {t('edit.counter', {length: bodyLength, maxLength: MAX_BODY_LENGTH})}
    </AppText>
  );

  return (
    <FontScaleLimit>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.fields}>
        <AppText variant="caption" color="textSecondary">
          {t('edit.recipient')}
        </AppText>
        <RecipientField recipient={edits.recipient} onPress={onSearchRecipient} />
        <Row trailing={counter}>
          <AppText variant="caption" color="textSecondary">
            {t('edit.body')}
          </AppText>
        </Row>
        {/* No `maxLength`: it would cut pasted text silently. */}
        <TextField
          label={t('edit.body')}
          placeholder={t('edit.bodyPlaceholder')}
          multiline
          autoFocus={edits.recipient !== null}
          isInvalid={excessLength > 0}
          value={edits.body}
          onChangeText={body => dispatch(editsChanged({body}))}
          style={styles.body}
        />
      </ScrollView>
      {errorText ? (
        <AppText variant="secondary" color="errorText">
          {errorText}
        </AppText>
      ) : null}
      <ButtonRow buttons={buttons} />
    </FontScaleLimit>
  );
};

const styles = StyleSheet.create({
  fields: {flexGrow: 1, gap: SPACING.sm},
  // With a set height the text scrolls inside the field, which keeps the caret in view.
  body: {flexGrow: 1, height: 88},
});

export default EditForm;
