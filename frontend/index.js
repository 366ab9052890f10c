import { registerRootComponent } from 'expo';
import * as adapters from './adapters.js';
import { createApp } from './App.jsx';
import { settings } from './settings.js';
import { createCrashReporter } from './src/services/device/crashReporter.js';

registerRootComponent(createApp({ settings, crashReporter: createCrashReporter(settings), ...adapters }));
