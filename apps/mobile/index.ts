import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { parseApiUrl } from './src/adapters/apiUrl';
import { createNativeServices } from './src/adapters/createNativeServices';
import { App } from './src/App';

const services = createNativeServices({ apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL) });

registerRootComponent(() => createElement(App, { services }));
