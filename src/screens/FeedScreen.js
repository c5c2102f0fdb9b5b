import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import EmptyState from '../components/EmptyState';
import MessageList from '../components/feed/MessageList';
import ScreenLayout from '../components/layout/ScreenLayout';
import {useCloseScreen} from '../hooks/useCloseScreen';
import {ROUTES} from '../navigation/routes';
import {selectFeedMessages} from '../store/messages/messageSelectors';

// Recent messages. It is a tab, or a screen above Welcome while the phone is unpaired.
const FeedScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const messages = useSelector(selectFeedMessages);
  const isTab = route.name === ROUTES.feed;
  const isEmpty = messages.length === 0;
  const dictateAction = {
    label: t('feed.empty.dictate'),
    icon: 'mic',
    onPress: () => navigation.navigate(ROUTES.dictate),
  };

  return (
    <ScreenLayout
      title={t('tabs.feed')}
      subtitle={isEmpty ? t('feed.emptySubtitle') : t('feed.count', {count: messages.length})}
      onBack={isTab ? null : closeScreen}>
      {isEmpty ? (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('feed.empty.title')}
          text={t('feed.empty.text')}
          action={isTab ? dictateAction : null}
        />
      ) : (
        <MessageList messages={messages} />
      )}
    </ScreenLayout>
  );
};

export default FeedScreen;
