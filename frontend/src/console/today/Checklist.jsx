import { StyleSheet } from 'react-native';
import { Icon, ProgressBar, Row, Text } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { CropForumsAction } from '../forums/CropForumsAction.jsx';
import { PageLink, Panel, Section } from '../kit/index.js';

const STEPS = {
  shop: { page: 'shop' },
  forums: { page: 'forums', Shortcut: CropForumsAction },
  expert: { page: 'people', params: { view: 'experts' } },
  products: { page: 'imports', params: { kind: 'products' } },
  prices: { page: 'imports', params: { kind: 'prices' } },
  weather: { page: 'imports', params: { kind: 'weather' } },
};

export function Checklist({ setUp }) {
  const t = useT();
  const steps = Object.entries(STEPS);
  const done = steps.filter(([name]) => setUp[name]).length;
  const progress = t('console.today.stepsDone', { done, total: steps.length });
  return (
    <Panel padded>
      <Section title={t('console.today.setUp')} hint={progress}>
        <ProgressBar label={progress} fraction={done / steps.length} />
        {steps.map(([name, { Shortcut, ...link }]) => (
          <Row key={name}>
            <PageLink {...link} style={styles.step} hoverStyle={styles.hovered}>
              <Icon
                name={setUp[name] ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={setUp[name] ? 'green' : 'secondary'}
              />
              <Text bold={!setUp[name]} color={setUp[name] ? 'secondary' : 'text'} style={styles.title}>
                {t(`console.today.steps.${name}`)}
              </Text>
              {setUp[name] && (
                <Text variant="caption" color="green">
                  {t('common.done')}
                </Text>
              )}
              {!setUp[name] && !Shortcut && <Icon name="chevron-forward" size={18} color="secondary" />}
            </PageLink>
            {Shortcut && !setUp[name] && <Shortcut kind="secondary" />}
          </Row>
        ))}
      </Section>
    </Panel>
  );
}

const styles = StyleSheet.create({
  step: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.chip,
  },
  hovered: { backgroundColor: colors.wash },
  title: { flex: 1 },
});
