// Loaded before an operator's script: unless a project is named, it works on the emulators of `npm run dev`.
import { stackEnvironment } from './environment.js';

if (!process.env.GCLOUD_PROJECT || process.env.GCLOUD_PROJECT.startsWith('demo-')) {
  for (const [name, value] of Object.entries(stackEnvironment)) process.env[name] ||= value;
}
