import { formatSize } from '@haatbaat/domain/files.js';
import { useEffect, useState } from 'react';
import { LinkRow, Text } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { clearableBytes, clearStorage } from '../../services/account/settings.js';
import { confirm, toastError } from '../../stores/feedback.js';

export function StorageRow() {
  const t = useT();
  const session = useSession();
  const [bytes, setBytes] = useState(null);
  useEffect(() => {
    clearableBytes(session).then(setBytes);
  }, [session]);

  const clear = useAction(
    async () => {
      const question = {
        title: t('account.clearTitle'),
        message: t('account.clearHint'),
        label: t('common.clear'),
        icon: 'trash-outline',
      };
      if (!(await confirm(question))) return;
      await clearStorage(session);
      setBytes(await clearableBytes(session));
    },
    { onError: toastError },
  );
  return (
    <LinkRow
      icon="folder-outline"
      title={t('account.storage')}
      hint={bytes === null ? t('common.loading') : formatSize(bytes)}
      after={
        <Text bold color="green">
          {t('common.clear')}
        </Text>
      }
      onPress={clear.run}
    />
  );
}
