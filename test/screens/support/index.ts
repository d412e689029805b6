export { backend, TRAVELER } from './backend';
export { openApp } from './openApp';
