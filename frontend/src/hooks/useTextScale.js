import { useWindowDimensions } from 'react-native';

/** How much the member has enlarged text, for a layout that must make room for it. */
export const useTextScale = () => useWindowDimensions().fontScale;

/** A text's style at that scale. A phone applies the scale by itself. */
export const scaledText = (style) => style;
