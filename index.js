import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './App';
import { createNativeServices } from './src/platform/native';
import { billing } from './src/platform/native/billing';
import { readServerUrl } from './src/platform/native/serverUrl';

const services = createNativeServices({ serverUrl: readServerUrl(), billing });

registerRootComponent(() => createElement(App, { services }));
