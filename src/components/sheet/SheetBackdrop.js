import {BottomSheetBackdrop} from '@gorhom/bottom-sheet';

// Dims the screen behind a sheet. VoiceOver skips it, since each sheet has a closing button.
const SheetBackdrop = backdropProps => (
  <BottomSheetBackdrop
    {...backdropProps}
    accessible={false}
    accessibilityLabel={null}
    accessibilityRole={null}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.6}
  />
);

export default SheetBackdrop;
