import { LARGE_TEXT_SCALE } from '../constants/theme.js';
import { useTextScale } from '../hooks/useTextScale';
import { Row, Stack } from './Layout.jsx';

/**
 * Lines of text between a picture and an optional `after`. With large text the lines go under
 * the two, where a long word has the whole width.
 */
export function PictureRow({ picture, after, gap = 'none', align, children, ...props }) {
  if (useTextScale() < LARGE_TEXT_SCALE) {
    return (
      <Row gap="md" align={align} {...props}>
        {picture}
        <Stack grow gap={gap}>
          {children}
        </Stack>
        {after}
      </Row>
    );
  }
  return (
    <Stack gap="xs" {...props}>
      <Row spread>
        {picture}
        <Row>{after}</Row>
      </Row>
      <Stack gap={gap}>{children}</Stack>
    </Stack>
  );
}
