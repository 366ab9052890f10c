import { inAnyLanguage } from '@haatbaat/domain/languages.js';
import { Row } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { useDialog } from '../hooks/useDialog.jsx';
import { useMoment } from '../hooks/useMoment.js';
import { useSend } from '../hooks/useServer.js';
import { Cell, ConfirmDialog, IconAction, PagedTable, Thumbnail } from '../kit/index.js';

/** News, media or episodes. `removal` is the `{ route, input? }` that deletes one, and `columns` are the list's own. */
export function PublishedTable({ label, icon, pages, columns: ownColumns, removal, onEdit }) {
  const [t, moment] = [useT(), useMoment()];
  const send = useSend();
  const [dialog, open] = useDialog();
  const titleOf = (item) => inAnyLanguage(item.title, t.language);

  const askToRemove = (item) =>
    open(ConfirmDialog, {
      title: titleOf(item),
      message: t('console.publishing.deleteHint'),
      submit: { label: t('common.delete'), icon: 'trash-outline' },
      onConfirm: () => send(removal.route, { ...removal.input, id: item.id, title: titleOf(item) }),
    });

  const columns = [
    {
      title: t('console.publishing.title'),
      flex: 2,
      draw: (item) => (
        <Cell
          bold
          picture={<Thumbnail url={item.thumbUrl} icon={icon} />}
          text={titleOf(item)}
          hint={moment(item.publishedAt)}
        />
      ),
    },
    ...ownColumns,
    {
      title: t('console.action'),
      width: 80,
      end: true,
      draw: (item) => (
        <Row gap="none">
          <IconAction icon="create-outline" label={t('console.edit')} onPress={() => onEdit(item)} />
          <IconAction icon="trash-outline" label={t('common.delete')} onPress={() => askToRemove(item)} />
        </Row>
      ),
    },
  ];
  return (
    <>
      <PagedTable
        label={label}
        pages={pages}
        columns={columns}
        empty={{ icon, title: t('console.nothingHere'), hint: t('console.addFirst') }}
      />
      {dialog}
    </>
  );
}
