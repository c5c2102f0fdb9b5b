import {FontScaleLimitContext} from '../context/FontScaleLimitContext';
import {FIXED_AREA_FONT_SCALE} from '../theme';

// Limits Dynamic Type for all text inside an area whose height cannot grow.
const FontScaleLimit = ({children}) => (
  <FontScaleLimitContext value={FIXED_AREA_FONT_SCALE}>{children}</FontScaleLimitContext>
);

export default FontScaleLimit;
