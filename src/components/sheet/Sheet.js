import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomPadding} from '../../hooks/useBottomPadding';
import {useColors} from '../../hooks/useColors';
import {useMountGuard} from '../../hooks/useMountGuard';
import {SPACING, TRANSITION_DURATION_MS} from '../../theme';
import SheetBackground from './SheetBackground';
import SheetHandle from './SheetHandle';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = {duration: TRANSITION_DURATION_MS};

// A bottom sheet as tall as its content or, with `isFullHeight`, as tall as the screen.
// The library's own parts have English VoiceOver labels, so each is replaced.
const Sheet = ({isFullHeight, onDismiss, children}) => {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const colors = useColors();
  const handleBackdropPress = useMountGuard(onDismiss);

  return (
    <View style={styles.fullHeight} collapsable={false} onAccessibilityEscape={onDismiss}>
      {/* Outside the sheet, so that it closes the screen whatever state the sheet is in. */}
      <Pressable
        accessible={false}
        onPress={handleBackdropPress}
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}
      />
      <BottomSheet
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableDynamicSizing={!isFullHeight}
        enablePanDownToClose
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={insets.top + SPACING.md}
        onClose={onDismiss}>
        {isFullHeight ? (
          <View style={[styles.content, styles.fullHeight, {paddingBottom}]}>{children}</View>
        ) : (
          <BottomSheetScrollView>
            <View style={[styles.content, {paddingBottom}]}>{children}</View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  fullHeight: {flex: 1},
  content: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
});

export default Sheet;
