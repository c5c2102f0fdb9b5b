import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {deletionUndone} from '../../store/messages/messagesSlice';
import {FIXED_AREA_FONT_SCALE, SPACING} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';

// The content of a toast. The library keeps it mounted off screen while it is hidden.
const NoticeToast = ({text, icon, iconColor, hasUndo, isVisible, onHide}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();

  const undoDeletion = () => {
    dispatch(deletionUndone());
    onHide();
  };

  return (
    <Card aria-hidden={!isVisible} style={styles.toast}>
      <Row
        leading={<Icon name={icon} size={24} color={iconColor} />}
        trailing={
          hasUndo ? (
            <Button label={t('notices.undo')} tone="info" isCompact onPress={undoDeletion} />
          ) : null
        }>
        <AppText
          variant="secondary"
          weight="medium"
          numberOfLines={3}
          maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}>
          {text}
        </AppText>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: 56,
    marginHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
});

export default NoticeToast;
