// The entry point that debug builds request from Metro; see MainApplication.kt and AppDelegate.swift.
import { registerRootComponent } from 'expo';
import App from '../App';
import { createNativeServices } from '../src/platform/native';
import { readServerUrl } from '../src/platform/native/serverUrl';
import { createFakeBilling } from './fakeBilling';

const services = createNativeServices({
  serverUrl: readServerUrl(),
  billing: createFakeBilling(),
});

registerRootComponent(() => <App services={services} />);
