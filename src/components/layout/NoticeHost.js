import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useSelector} from 'react-redux';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useBottomPadding} from '../../hooks/useBottomPadding';
import {selectNotice} from '../../store/app/appSlice';
import {selectDraftStatus} from '../../store/draft/draftSelectors';
import {TRANSITION_DURATION_MS} from '../../theme';
import NoticeToast from './NoticeToast';

const TAB_BAR_CLEARANCE = 80;
const ERROR_ICON = {icon: 'alert-circle', iconColor: 'errorText'};

// The other notices repeat what a screen already shows, so they are only announced.
const TOAST_BY_NOTICE = {
  deleted: {icon: 'trash-outline', iconColor: 'textSecondary', hasUndo: true},
  emptyBody: {icon: 'warning', iconColor: 'warningText'},
  failed: ERROR_ICON,
  paired: {icon: 'checkmark-circle', iconColor: 'successText'},
  writeFailed: ERROR_ICON,
};

const TOAST_CONFIG = {
  notice: ({text1, props, isVisible, hide}) =>
    text1 ? <NoticeToast {...props} text={text1} isVisible={isVisible} onHide={hide} /> : null,
};

// Shows the store's latest notice as a toast, and announces it.
const NoticeHost = () => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const duration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  const draftStatus = useSelector(selectDraftStatus);
  const notice = useSelector(selectNotice);
  const text = notice ? t(`notices.${notice.name}`, notice.values) : null;

  useAnnouncement(text, notice);
  // A toast must not cover the controls of the draft's next screen.
  useEffect(() => Toast.hide(), [draftStatus]);
  useEffect(() => {
    const props = TOAST_BY_NOTICE[notice?.name];
    if (props) {
      Toast.show({text1: text, position: props.hasUndo ? 'bottom' : 'top', props});
    }
  }, [notice, text]);

  return (
    <Toast
      type="notice"
      config={TOAST_CONFIG}
      topOffset={insets.top}
      bottomOffset={bottomPadding + TAB_BAR_CLEARANCE}
      animationConfig={{type: 'timing', duration}}
    />
  );
};

export default NoticeHost;
