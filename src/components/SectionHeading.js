import AppText from './AppText';

// The small heading above a group of cards or rows.
const SectionHeading = ({title, style}) => (
  <AppText variant="caption" weight="semiBold" color="textSecondary" role="heading" style={style}>
    {title}
  </AppText>
);

export default SectionHeading;
