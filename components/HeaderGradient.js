import { LinearGradient } from 'expo-linear-gradient';

import { useTheme } from '../context/ThemeProvider';
import { useLayoutDirection } from '../hooks/useLayoutDirection';

/** The brand gradient, from the top start corner to the bottom end corner. */
export default function HeaderGradient({ style, children }) {
  const { headerGradient } = useTheme();
  const { isRTL } = useLayoutDirection();

  return (
    <LinearGradient
      colors={headerGradient}
      start={{ x: isRTL ? 1 : 0, y: 0 }}
      end={{ x: isRTL ? 0 : 1, y: 1 }}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
