// uuid needs this polyfill before it loads.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/infrastructure/createNativeServices';

// Created outside React because it registers the handler for background notification events.
const services = createNativeServices();

const Root = () => createElement(App, { services });

AppRegistry.registerComponent(appName, () => Root);
