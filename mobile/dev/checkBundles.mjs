// Checks everything about the phone builds that needs no Android SDK or Xcode.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { minifySync } from 'vite';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_SIZE_MB = 6.5;
const MANUALLY_LINKED = { android: ['@notifee/react-native'], ios: [] };
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMESC_PATH = `../node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

const runCommand = promisify(execFile);
const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));

// Includes transitive and peer dependencies, which autolinking does not search.
const listNativeLibraries = () =>
    Object.keys(readJson('../package-lock.json').packages)
        .map(location => path.join('..', location))
        .filter(directory => existsSync(directory))
        .filter(directory => readdirSync(directory).some(name => name.endsWith('.podspec')))
        .map(directory => readJson(path.join(directory, 'package.json')).name)
        .filter(name => name !== 'react-native');

const checkAutolinking = async () => {
    const { stdout } = await runCommand('react-native', ['config']);
    const { dependencies } = JSON.parse(stdout);
    const libraries = listNativeLibraries();
    for (const platform of PLATFORMS) {
        const unlinked = libraries.filter(
            name =>
                !dependencies[name]?.platforms[platform] &&
                !MANUALLY_LINKED[platform].includes(name),
        );
        assert(unlinked.length === 0, `Not autolinked on ${platform}: ${unlinked.join(', ')}.`);
    }
    console.log(`${libraries.length} native libraries are linked`);
};

const buildBundle = (platform, entryFile, bundlePath, extraOptions = []) =>
    runCommand('react-native', [
        'bundle',
        `--platform=${platform}`,
        `--entry-file=${entryFile}`,
        `--bundle-output=${bundlePath}`,
        '--dev=false',
        // As in the native builds, which leave minification to Hermes.
        '--minify=false',
        ...extraOptions,
    ]);

const checkSources = bundlePath => {
    const forbidden = readJson(`${bundlePath}.map`)
        .sources.map(source => path.relative('..', source))
        .filter(source => !source.includes('node_modules/') && /(^|\/)(dev|test)\//.test(source));
    assert(forbidden.length === 0, `${bundlePath} contains ${forbidden.join(', ')}.`);
};

const checkSize = filePath => {
    const { code, errors } = minifySync('bundle.js', readFileSync(filePath, 'utf8'));
    assert.deepEqual(errors, []);
    const sizeMb = Buffer.byteLength(code) / 1e6;
    console.log(`${filePath} is ${sizeMb.toFixed(2)} MB when minified`);
    assert(sizeMb < MAX_BUNDLE_SIZE_MB, `${filePath} exceeds ${MAX_BUNDLE_SIZE_MB} MB.`);
};

const checkReleaseBundle = async platform => {
    const bundlePath = `build/${platform}.bundle`;
    await buildBundle(platform, 'index.js', bundlePath, [`--sourcemap-output=${bundlePath}.map`]);
    checkSources(bundlePath);
    checkSize(bundlePath);
    // -O0 skips the optimizer, which is slow and plays no part in rejecting unsupported syntax.
    await runCommand(HERMESC_PATH, [
        '-O0',
        '-w',
        '-emit-binary',
        `-out=${bundlePath}.hbc`,
        bundlePath,
    ]);
    console.log(`${bundlePath} compiles with Hermes`);
};

// With the release options, Metro reuses its cache and transforms only the additional files.
const checkDevEntry = async () => {
    await buildBundle('android', 'dev/phone/index.js', 'build/dev.bundle');
    console.log('dev/phone/index.js bundles');
};

mkdirSync('build', { recursive: true });
// Concurrent, because Metro uses a single worker on two cores.
await Promise.all(PLATFORMS.map(checkReleaseBundle));
await Promise.all([checkDevEntry(), checkAutolinking()]);
