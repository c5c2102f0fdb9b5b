import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import {useColors} from '../hooks/useColors';

// A decorative Ionicons glyph; `color` is the name of a colour token.
const Icon = ({name, size = 20, color = 'text'}) => {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
};

export default Icon;
