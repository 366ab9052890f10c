import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { areas } from '../areas/index.js';
import { loadIcons } from '../components/Icon.jsx';
import { EmptyState, ErrorState, Loading } from '../components/index.js';
import { PhoneContext } from '../hooks/usePhone.js';
import { useT } from '../i18n/language.js';
import { startPhone } from '../services/session/startPhone.js';
import { AppFrame } from './AppFrame.jsx';
import { Gate } from './Gate.jsx';

preventAutoHideAsync();

function Launch({ parts }) {
  const t = useT();
  const [{ phone, waiting, error }, setLaunch] = useState({});

  const launch = useCallback(() => {
    setLaunch({});
    Promise.all([
      startPhone({ ...parts, areas }, { onWaiting: () => setLaunch({ waiting: true }) }),
      loadIcons(),
    ])
      .then(
        ([started]) => setLaunch({ phone: started }),
        (failure) => setLaunch({ error: failure }),
      )
      .finally(hideAsync);
  }, [parts]);
  useEffect(launch, [launch]);

  if (error) return <ErrorState error={error} onRetry={launch} />;
  if (waiting)
    return (
      <EmptyState icon="browsers-outline" title={t('common.otherTab')} hint={t('common.otherTabHint')} />
    );
  if (!phone) return <Loading />;
  return (
    <PhoneContext value={phone}>
      <Gate />
    </PhoneContext>
  );
}

export function PhoneApp({ parts }) {
  return (
    <AppFrame>
      <Launch parts={parts} />
    </AppFrame>
  );
}
