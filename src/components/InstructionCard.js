import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Card from './Card';
import IconBadge from './IconBadge';
import Row from './Row';

// A titled list of numbered steps.
const InstructionCard = ({icon, title, steps}) => (
  <Card>
    <Row leading={<IconBadge icon={icon} size={40} />}>
      <AppText variant="cardTitle" role="heading">
        {title}
      </AppText>
    </Row>
    {steps.map((step, index) => (
      <Row
        key={step}
        isTopAligned
        leading={
          <AppText
            variant="secondary"
            weight="semiBold"
            color="primaryText"
            isCentered
            aria-hidden
            style={styles.number}>
            {index + 1}
          </AppText>
        }>
        <AppText variant="secondary">{step}</AppText>
      </Row>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  number: {width: 40},
});

export default InstructionCard;
