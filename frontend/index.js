import { registerRootComponent } from 'expo';
import { adapters } from './adapters.js';
import { createApp } from './App.jsx';
import { settings } from './settings.js';

registerRootComponent(createApp({ settings, ...adapters }));
