import js from '@eslint/js';
import reactNativeConfig from '@react-native/eslint-config/flat';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const NON_PRODUCT_FILES = ['**/dev/**', '**/test/**', '**/bench/**', '**/*.config.{js,mjs}'];
const MOBILE_UI_DIRECTORIES = ['mobile/screens', 'mobile/components', 'mobile/navigation'];

/** Builds zones that forbid each of `layers` (ordered top to bottom) to import a layer above it. */
const createLayerZones = (layers, message) =>
    layers.slice(1).map((layer, index) => ({
        target: layer,
        from: layers.slice(0, index + 1).flat(),
        message,
    }));

// In a zone, files under `target` may not import files under `from`.
const PRODUCT_ZONES = [
    ...createLayerZones(
        ['backend/routes', 'backend/app/controllers', 'backend/app/services', 'backend/app/models'],
        'Backend imports run one way: routes → controllers → services → models.',
    ),
    ...createLayerZones(
        [MOBILE_UI_DIRECTORIES, 'mobile/src/hooks', 'mobile/src/api'],
        'App imports run one way: screens → hooks → api.',
    ),
    {
        target: MOBILE_UI_DIRECTORIES,
        from: 'mobile/src/api',
        message: 'Call the API through a hook in src/hooks.',
    },
    {
        target: ['domain', 'mobile'],
        from: 'backend',
        message: 'Code that workspaces share belongs in domain.',
    },
    {
        target: ['domain', 'backend'],
        from: 'mobile',
        message: 'Code that workspaces share belongs in domain.',
    },
    {
        target: '.',
        from: [
            '{dev,test}/**',
            '{domain,backend,mobile}/{,!(node_modules)/**/}{dev,test,bench}/**',
        ],
        message: 'Product code must not import development or test code. Inject it instead.',
    },
];

const DEVICE_ADAPTER_ZONE = {
    target: 'mobile',
    from: 'mobile/src/services/device',
    message: 'Only entry points import device adapters. Use the services passed to App.',
};

const restrictPaths = zones => ({
    'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
});

const restrictGlobals = (names, message) => names.map(name => ({ name, message }));

const HERMES_MESSAGE = 'Hermes does not implement it.';

export default defineConfig([
    globalIgnores([
        'mobile/{android,ios,build,coverage,vendor}/',
        'playwright-report/',
        'test-results/',
    ]),
    {
        name: 'kettlebook/base',
        extends: [js.configs.recommended],
        plugins: { 'import-x': importX },
        rules: {
            'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            'import-x/default': 'error',
            'import-x/export': 'error',
            'import-x/named': 'error',
            'import-x/namespace': ['error', { allowComputed: true }],
            'import-x/no-duplicates': 'error',
            'import-x/no-extraneous-dependencies': ['error', { includeInternal: true }],
            'import-x/no-unresolved': ['error', { commonjs: true }],
        },
    },
    {
        name: 'kettlebook/node',
        ignores: ['mobile/**/*.js'],
        languageOptions: { globals: globals.nodeBuiltin },
        settings: {
            // Node's ES module loader does not infer file extensions or index files.
            'import-x/resolver-next': [
                createNodeResolver({
                    conditionNames: ['node', 'import'],
                    fullySpecified: true,
                    mainFields: ['main'],
                }),
            ],
        },
    },
    {
        name: 'kettlebook/mobile',
        files: ['mobile/**/*.js'],
        // The app has no Flow annotations, and the Flow plugin crashes on ESLint 9.
        extends: [reactNativeConfig.filter(config => !config.plugins?.['ft-flow'])],
        settings: {
            'import-x/resolver-next': [
                createNodeResolver({
                    extensions: ['.js', '.native.js', '.android.js', '.ios.js', '.json'],
                }),
            ],
            // React Native is published as Flow source, which ESLint's parser cannot read.
            'import-x/ignore': ['node_modules[\\\\/]react-native[\\\\/]'],
        },
        rules: {
            // Paper and React Navigation take render functions as props.
            'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
        },
    },
    {
        name: 'kettlebook/jest',
        files: ['mobile/test/**/*.js'],
        languageOptions: { globals: { ...globals.nodeBuiltin, ...globals.jest } },
    },
    {
        // Browser tests pass callbacks to page.evaluate, which runs them in the page.
        name: 'kettlebook/browser',
        files: ['mobile/dev/browser/**/*.js', 'test/**/*.js'],
        languageOptions: { globals: globals.browser },
    },
    {
        name: 'kettlebook/product-imports',
        ignores: NON_PRODUCT_FILES,
        rules: {
            ...restrictPaths([...PRODUCT_ZONES, DEVICE_ADAPTER_ZONE]),
            'import-x/no-extraneous-dependencies': [
                'error',
                { devDependencies: false, includeInternal: true },
            ],
        },
    },
    {
        name: 'kettlebook/device-adapter-importers',
        files: ['mobile/index.js', 'mobile/src/services/device/**/*.js'],
        rules: restrictPaths(PRODUCT_ZONES),
    },
    {
        // Node and Chromium provide these APIs, so no test would detect their use.
        name: 'kettlebook/hermes',
        files: ['{domain,mobile}/**/*.js'],
        ignores: NON_PRODUCT_FILES,
        rules: {
            'import-x/no-nodejs-modules': 'error',
            'no-restricted-globals': [
                'error',
                {
                    checkGlobalObject: true,
                    globalObjects: ['global'],
                    globals: [
                        ...restrictGlobals(
                            ['Buffer', 'structuredClone', 'TextDecoder'],
                            HERMES_MESSAGE,
                        ),
                        ...restrictGlobals(
                            ['document', 'localStorage', 'sessionStorage', 'window'],
                            'Browser APIs are unavailable on a phone.',
                        ),
                    ],
                },
            ],
            'no-restricted-properties': [
                'error',
                { property: 'toSorted', message: HERMES_MESSAGE },
                { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
                { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
            ],
        },
    },
]);
