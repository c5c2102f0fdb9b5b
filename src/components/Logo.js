import Svg, {Path, Rect} from 'react-native-svg';
import {useColors} from '../hooks/useColors';

// The drawing of assets/images/logo.svg.
const Logo = ({size}) => {
  const {primary, textOnAccent} = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill={primary} />
      <Path
        d="M32 22h36a14 14 0 0 1 14 14v20a14 14 0 0 1-14 14H46L30 82V70a14 14 0 0 1-12-14V36a14 14 0 0 1 14-14z"
        fill={textOnAccent}
      />
      <Path
        d="M32 42v8M41 36v20M50 32v28M59 38v16M68 43v6"
        stroke={primary}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
    </Svg>
  );
};

export default Logo;
