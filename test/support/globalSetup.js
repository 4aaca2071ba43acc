export { buildBrowserApp as default } from '../../dev/browserApp.js';
