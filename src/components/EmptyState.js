import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../theme';
import AppText from './AppText';
import Button from './Button';
import IconBadge from './IconBadge';

// A centred explanation that fills a screen; `action` holds the props of its optional button.
const EmptyState = ({icon, tone, title, text, action}) => (
  <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
    <IconBadge icon={icon} tone={tone} size={96} isRound />
    <AppText variant="heading" role="heading" isCentered>
      {title}
    </AppText>
    <AppText variant="secondary" color="textSecondary" isCentered>
      {text}
    </AppText>
    {action ? <Button {...action} tone="accent" style={styles.button} /> : null}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
  button: {marginTop: SPACING.md, paddingHorizontal: SPACING.xxl},
});

export default EmptyState;
