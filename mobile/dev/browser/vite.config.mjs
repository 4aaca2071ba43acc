import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

// Platform-specific files take precedence, as they do in Metro.
const extensions = [
    '.web.mjs',
    '.web.js',
    '.web.ts',
    '.web.tsx',
    '.mjs',
    '.js',
    '.ts',
    '.tsx',
    '.json',
];

// React Native code keeps JSX in .js files, which Vite parses as plain JavaScript by default.
const moduleTypes = { '.js': 'jsx' };

const createJsxPlugin = ({ development }) => ({
    name: 'kettlebook:jsx-in-js',
    enforce: 'pre',
    transform: {
        filter: { id: { include: /\.js$/, exclude: /\/node_modules\// } },
        handler: (code, id) =>
            transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic', development } }),
    },
});

export default defineConfig(({ mode }) => {
    const development = mode === 'development';

    return {
        root: fileURLToPath(new URL('.', import.meta.url)),
        plugins: [createJsxPlugin({ development })],
        define: { global: 'globalThis', __DEV__: JSON.stringify(development) },
        resolve: {
            alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
            dedupe: ['react', 'react-dom', 'react-native-web'],
            extensions,
        },
        optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
        build: {
            // The app is one bundle, as it is on a phone.
            chunkSizeWarningLimit: Infinity,
            // React Navigation warns about the lowercase component names that minification produces.
            minify: false,
            // The libraries' "use client" directives have no meaning without server components.
            rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
        },
    };
});
