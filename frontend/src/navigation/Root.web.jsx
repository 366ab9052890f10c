import { lazy, Suspense } from 'react';
import { Loading } from '../components/index.js';
import { PhoneApp } from './PhoneApp.jsx';

// A bundle of its own, which no member's browser fetches. Phones get Root.jsx and never see it.
const ConsoleApp = lazy(() => import('../console/ConsoleApp.jsx'));

export function Root({ parts }) {
  if (!/^\/console(\/|$)/.test(window.location.pathname)) return <PhoneApp parts={parts} />;
  return (
    <Suspense fallback={<Loading />}>
      <ConsoleApp parts={parts} />
    </Suspense>
  );
}
