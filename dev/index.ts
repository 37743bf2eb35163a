import '@expo/metro-runtime';

import { Root } from '@/Root';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserDependencies } from './browserDependencies';
import { startDevPhone } from './phone';

const dependencies = Platform.OS === 'web' ? createBrowserDependencies() : startDevPhone();

registerRootComponent(() => createElement(Root, { dependencies }));
