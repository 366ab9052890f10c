// `npm run build [-- backend web android ios]`: writes the release into dist/.
import { buildApp } from './buildApp.js';
import { buildBackend } from './buildBackend.js';

const TARGETS = ['backend', 'web', 'android', 'ios'];
const asked = process.argv.slice(2);

const unknown = asked.find((target) => !TARGETS.includes(target));
if (unknown) throw new Error(`There is no target "${unknown}". Use ${TARGETS.join(', ')}.`);

for (const target of asked.length > 0 ? asked : TARGETS) {
  console.log(`Building dist/${target}…`);
  await (target === 'backend' ? buildBackend('dist/backend') : buildApp(target, `dist/${target}`));
}
