import { newsSchema } from '@haatbaat/domain/news/schema.js';
import { stateName } from '@haatbaat/domain/places/index.js';
import { useT } from '../../i18n/language.js';
import { useDialog } from '../hooks/useDialog.jsx';
import { useNewId } from '../hooks/useNewId.js';
import { useSendForm } from '../hooks/useSendForm.js';
import { usePages } from '../hooks/useServer.js';
import {
  Action,
  Fields,
  FormDialog,
  Input,
  LanguageFields,
  LanguageMarks,
  ManySelect,
  Page,
  Panel,
  ThumbnailField,
} from '../kit/index.js';
import { stateOptions } from '../kit/options.js';
import { PublishedTable } from './PublishedTable.jsx';

function NewsDialog({ news, onClose }) {
  const t = useT();
  const form = useSendForm('saveNews', {
    schema: newsSchema,
    initialValues: { id: useNewId(), ...news },
    onDone: onClose,
  });
  const texts = [
    { name: 'title', label: t('console.publishing.title') },
    { name: 'body', label: t('console.publishing.body'), rows: 7 },
  ];
  return (
    <FormDialog
      title={t(news ? 'console.edit' : 'console.actions.saveNews')}
      width={820}
      form={form}
      onClose={onClose}
    >
      <LanguageFields form={form} fields={texts} />
      <ManySelect
        label={t('common.state')}
        hint={t('console.publishing.statesHint')}
        options={stateOptions(t)}
        {...form.field('stateIds')}
      />
      <Fields>
        <Input label={t('console.publishing.source')} {...form.field('source')} />
        <ThumbnailField {...form.field('thumbUrl')} />
      </Fields>
    </FormDialog>
  );
}

export function NewsPage() {
  const t = useT();
  const [dialog, open] = useDialog();
  const states = {
    title: t('common.state'),
    draw: ({ stateIds }) => stateIds.map((id) => stateName(t, id)).join(', ') || t('news.allIndia'),
  };
  const languages = {
    title: t('console.translations'),
    width: 110,
    draw: ({ title }) => <LanguageMarks texts={[title]} />,
  };
  return (
    <Page
      name="news"
      actions={
        <Action
          kind="primary"
          icon="add"
          label={t('console.actions.saveNews')}
          onPress={() => open(NewsDialog)}
        />
      }
    >
      <Panel grow>
        <PublishedTable
          label={t('console.pages.news')}
          icon="newspaper-outline"
          pages={usePages('news')}
          columns={[states, languages]}
          removal={{ route: 'removeNews' }}
          onEdit={(news) => open(NewsDialog, { news })}
        />
      </Panel>
      {dialog}
    </Page>
  );
}
