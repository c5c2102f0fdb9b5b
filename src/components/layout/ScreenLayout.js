import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../../hooks/useColors';
import {FIXED_AREA_FONT_SCALE, SPACING} from '../../theme';
import AppText from '../AppText';
import Logo from '../Logo';
import Row from '../Row';
import BackButton from './BackButton';
import ConnectionChip from './ConnectionChip';

// Draws the header above a screen: with a back button if `onBack` is given, otherwise the logo.
const ScreenLayout = ({title, subtitle, onBack, isBackDisabled, children}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const barStyle = {
    paddingTop: insets.top,
    backgroundColor: colors.barBackground,
    borderColor: colors.border,
  };
  const lineProps = {numberOfLines: 1, maxFontSizeMultiplier: FIXED_AREA_FONT_SCALE};

  return (
    <View style={styles.screen}>
      <View style={[styles.bar, barStyle]}>
        <View style={onBack ? styles.compactHeader : styles.header}>
          <Row
            leading={
              onBack ? (
                <BackButton isDisabled={isBackDisabled} onPress={onBack} />
              ) : (
                <Logo size={36} />
              )
            }
            trailing={onBack ? null : <ConnectionChip />}>
            <AppText variant="cardTitle" role="heading" {...lineProps}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="textSecondary" {...lineProps}>
                {subtitle}
              </AppText>
            ) : null}
          </Row>
        </View>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  bar: {paddingHorizontal: SPACING.lg, borderBottomWidth: 1},
  header: {paddingTop: SPACING.sm, paddingBottom: SPACING.md},
  compactHeader: {paddingVertical: SPACING.xs},
});

export default ScreenLayout;
