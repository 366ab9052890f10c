import { readdirSync, readFileSync } from 'node:fs';
import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json' with { type: 'json' };

const SOURCE = new URL('../frontend/src/', import.meta.url);

/** `{ name: codePoint }` for each Ionicon that the app's source names in quotes, and for its outline. */
export function usedIcons() {
  const quoted = new Set(
    readdirSync(SOURCE, { recursive: true })
      .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
      .flatMap(
        (file) => readFileSync(new URL(file, SOURCE), 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [],
      ),
  );
  return Object.fromEntries(
    Object.entries(ionicons).filter(
      ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
    ),
  );
}
