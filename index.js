import { createNativeAdapters } from './src/native/createNativeAdapters';
import { registerApp } from './src/registerApp';

registerApp(createNativeAdapters);
