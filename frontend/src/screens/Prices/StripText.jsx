import { Text } from '../../components/index.js';
import { useBarScale } from '../../hooks/useBarScale.js';

/** Home's header never scrolls, so its text grows only a little. Info has all of it at any size. */
export const StripText = (props) => <Text variant="small" maxFontSizeMultiplier={useBarScale()} {...props} />;
