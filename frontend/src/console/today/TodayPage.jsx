import { groupDigits } from '@haatbaat/domain/money.js';
import { MINUTE } from '@haatbaat/domain/time.js';
import { ErrorNotice, Notice, Pill } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { useLookup } from '../hooks/useServer.js';
import { Loaded, Page } from '../kit/index.js';
import { Checklist } from './Checklist.jsx';
import { SalesChart } from './SalesChart.jsx';
import { WorkTiles } from './WorkTiles.jsx';

const SMS_WARNING_SHARE = 0.8;

export function TodayPage() {
  const t = useT();
  const today = useLookup('today', undefined, { refetchInterval: MINUTE });
  const sms = today.data?.sms;
  const smsUsed =
    sms && t('console.today.sms', { sent: groupDigits(sms.sent), total: groupDigits(sms.total) });
  return (
    <Page scroll name="today" actions={sms && <Pill icon="chatbox-outline" label={smsUsed} />}>
      <Loaded query={today}>
        {({ setUp, work, sales }) => (
          <>
            <ErrorNotice error={today.error} />
            {sms.sent >= sms.total * SMS_WARNING_SHARE && (
              <Notice
                tone={sms.sent < sms.total ? 'warn' : 'danger'}
                text={`${smsUsed}. ${t('console.today.smsWarning')}`}
              />
            )}
            {(setUp.products || Object.values(work).some(Boolean)) && <WorkTiles work={work} />}
            {!Object.values(setUp).every(Boolean) && <Checklist setUp={setUp} />}
            {setUp.products && <SalesChart sales={sales} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
