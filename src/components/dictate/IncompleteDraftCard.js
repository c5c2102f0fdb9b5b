import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {startListening} from '../../store/dictation/dictationThunks';
import {cancelDraft} from '../../store/draft/draftThunks';
import {editDraft} from '../../store/draft/editThunks';
import {SPACING} from '../../theme';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import FontScaleLimit from '../FontScaleLimit';
import Icon from '../Icon';
import Row from '../Row';
import Touchable from '../Touchable';

// A draft that lacks a recipient or a body. Retry and Edit stay visible while `children` scroll.
const IncompleteDraftCard = ({title, children}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();

  const closeButton = (
    <Touchable
      label={t('common.close')}
      onPress={() => dispatch(cancelDraft())}
      style={styles.closeButton}>
      <Icon name="close" color="textSecondary" />
    </Touchable>
  );
  const buttons = [
    {
      label: t('common.retry'),
      icon: 'refresh',
      onPress: () => dispatch(startListening({isHandsFree: true})),
    },
    {label: t('common.edit'), icon: 'create-outline', onPress: () => dispatch(editDraft())},
  ];

  return (
    <Card style={styles.card}>
      <FontScaleLimit>
        <ScrollView alwaysBounceVertical={false}>
          <Row
            leading={<Icon name="help-circle" size={24} color="warningText" />}
            trailing={closeButton}>
            <AppText variant="cardTitle" role="heading">
              {title}
            </AppText>
          </Row>
          <View style={styles.content}>{children}</View>
        </ScrollView>
      </FontScaleLimit>
      <ButtonRow buttons={buttons} isCompact />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexShrink: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.md},
  content: {gap: SPACING.sm},
  closeButton: {alignItems: 'flex-end', justifyContent: 'center'},
});

export default IncompleteDraftCard;
