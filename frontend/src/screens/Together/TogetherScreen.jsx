import { EmptyState, SavedView, Screen } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { Gathering } from './Gathering.jsx';
import { Placed } from './Placed.jsx';
import { useSharedOrder } from './useSharedOrder.js';

const VIEWS = { open: Gathering, closed: Gathering, placed: Placed };

export function TogetherScreen({ route, navigation }) {
  const t = useT();
  const { refusal, ...state } = useSharedOrder(route.params.sharedId);
  const { saved, shared } = state;
  const View = !refusal && VIEWS[shared?.phase];
  if (View) return <View {...state} />;

  const start = {
    label: t('together.start'),
    icon: 'people-outline',
    onPress: () => navigation.replace('StartTogether'),
  };
  const deadEnd = (title, hint) => (
    <EmptyState icon="people-outline" tone="neutral" title={title} hint={hint} action={start} />
  );
  return (
    <Screen onRefresh={saved.refresh}>
      {refusal ? (
        deadEnd(t.error(refusal))
      ) : (
        <SavedView saved={saved}>
          {() => deadEnd(t(`together.phases.${shared.phase}`), t('together.nothingOrdered'))}
        </SavedView>
      )}
    </Screen>
  );
}
