import { Text } from '../../components/index.js';

/** Home's header never scrolls, so its text grows only a little. Info has all of it at any size. */
export const MAX_STRIP_SCALE = 1.15;

export const StripText = (props) => (
  <Text variant="small" maxFontSizeMultiplier={MAX_STRIP_SCALE} {...props} />
);
