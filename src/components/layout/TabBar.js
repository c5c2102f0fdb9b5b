import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useBottomPadding} from '../../hooks/useBottomPadding';
import {useColors} from '../../hooks/useColors';
import {ROUTES} from '../../navigation/routes';
import {selectFailedCount} from '../../store/messages/messageSelectors';
import {SPACING} from '../../theme';
import TabTile from './TabTile';

// The row of navigation tiles at the bottom of the main screens.
const TabBar = ({state, navigation}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  const failedCount = useSelector(selectFailedCount);

  const getTileProps = routeName => ({
    isSelected: state.routes[state.index].name === routeName,
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <View
      style={[
        styles.bar,
        {paddingBottom, backgroundColor: colors.barBackground, borderColor: colors.border},
      ]}>
      <TabTile title={t('tabs.dictate')} icon="mic" {...getTileProps(ROUTES.dictate)} />
      <TabTile
        title={t('tabs.feed')}
        icon="chatbubbles"
        failedCount={failedCount}
        {...getTileProps(ROUTES.feed)}
      />
      <TabTile title={t('tabs.settings')} icon="settings" {...getTileProps(ROUTES.settings)} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
});

export default TabBar;
