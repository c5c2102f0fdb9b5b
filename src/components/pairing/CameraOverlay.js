import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useBottomPadding} from '../../hooks/useBottomPadding';
import {useColors} from '../../hooks/useColors';
import {FIXED_AREA_FONT_SCALE, RADIUS, SPACING} from '../../theme';
import AppText from '../AppText';
import ViewfinderFrame from './ViewfinderFrame';

// The frame and the instruction over the camera, with `children` at the bottom.
const CameraOverlay = ({children}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const paddingBottom = useBottomPadding();

  return (
    <View style={[styles.overlay, {paddingBottom}]}>
      <View style={styles.guide}>
        <ViewfinderFrame />
        <View style={[styles.instruction, {backgroundColor: colors.scrim}]}>
          <AppText color="textOnAccent" isCentered maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}>
            {t('pairing.instruction')}
          </AppText>
        </View>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.status}
        contentContainerStyle={styles.statusContent}>
        {children}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {flex: 1, gap: SPACING.md, padding: SPACING.lg},
  guide: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg},
  instruction: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  status: {flexGrow: 0, maxHeight: '60%'},
  // Room for a typical alert, so that the frame does not move when one appears.
  statusContent: {minHeight: 140, justifyContent: 'flex-end'},
});

export default CameraOverlay;
