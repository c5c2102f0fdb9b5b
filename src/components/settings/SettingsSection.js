import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import Card from '../Card';
import SectionHeading from '../SectionHeading';

// A card of settings under a heading.
const SettingsSection = ({title, children}) => (
  <View style={styles.section}>
    <SectionHeading title={title} />
    <Card style={styles.card}>{children}</Card>
  </View>
);

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  card: {gap: SPACING.sm, paddingVertical: SPACING.md},
});

export default SettingsSection;
