import { Avatar, Notice, Pill } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { useDialog } from '../hooks/useDialog.jsx';
import { Action, Cell, Fact, Pane, Section, SendAction } from '../kit/index.js';
import { SuspensionDialog } from '../people/SuspensionDialog.jsx';
import { Content } from './Content.jsx';

export function ReportPane({ report, author, onClose }) {
  const t = useT();
  const [dialog, open] = useDialog();
  const { kind, targetId, status, content, reasons } = report;
  const input = { kind, targetId };
  const footer = (
    <>
      {content?.hidden === false && (
        <SendAction kind="primary" icon="eye-off-outline" route="hideContent" input={input} />
      )}
      {content?.hidden && (
        <SendAction kind="primary" icon="eye-outline" route="restoreContent" input={input} />
      )}
      {status === 'open' && <SendAction icon="checkmark" route="dismissReport" input={input} />}
      {author.id && (
        <Action
          kind={author.suspended ? 'neutral' : 'danger'}
          icon="ban-outline"
          label={t(`console.actions.${author.suspended ? 'reinstate' : 'suspend'}`)}
          onPress={() => open(SuspensionDialog, { person: author })}
        />
      )}
    </>
  );
  return (
    <Pane title={t(`console.reports.kinds.${kind}`)} footer={footer} onClose={onClose}>
      <Cell
        bold
        picture={<Avatar name={author.name} photoUrl={author.photoUrl} />}
        text={author.name}
        hint={author.village}
      />
      {author.suspended && <Pill dot tone="danger" label={t('console.people.views.suspended')} />}
      {content && <Content {...content} />}
      {!content && kind !== 'member' && <Notice tone="neutral" text={t('errors.item/gone')} />}
      <Section title={t('console.pages.reports')}>
        {Object.entries(reasons).map(([reason, count]) => (
          <Fact key={reason} label={t(`friends.reasons.${reason}`)} value={count} />
        ))}
      </Section>
      {dialog}
    </Pane>
  );
}
