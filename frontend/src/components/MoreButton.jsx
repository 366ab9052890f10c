import { useT } from '../i18n/language.js';
import { Button } from './Button.jsx';
import { Stack } from './Layout.jsx';
import { ErrorNotice } from './Notice.jsx';

/** The foot of a list that has further pages. */
export function MoreButton({ paged: { loadMore, loadingMore, moreError } }) {
  const t = useT();
  return (
    <Stack>
      <ErrorNotice error={moreError} />
      <Button
        kind="plain"
        icon="chevron-down"
        label={t('common.showMore')}
        busy={loadingMore}
        onPress={loadMore}
      />
    </Stack>
  );
}
