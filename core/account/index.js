export * from './parseInstanceAddress.js';
