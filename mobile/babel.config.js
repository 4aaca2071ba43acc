// Android and iOS block cleartext HTTP in release builds.
const assertReleaseApiUrl = apiUrl => {
    if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
        throw new Error(
            "A release bundle requires KETTLEBOOK_API_URL to be the backend's https URL, " +
                `such as https://gym.example.com. Received: "${apiUrl}".`,
        );
    }
};

module.exports = api => {
    const apiUrl = api.cache.using(() => process.env.KETTLEBOOK_API_URL ?? '');
    if (api.env('production')) {
        assertReleaseApiUrl(apiUrl);
    }

    return {
        presets: ['module:@react-native/babel-preset'],
        // Bundles only the Paper components that the app imports.
        env: { production: { plugins: ['react-native-paper/babel'] } },
        plugins: [
            ['transform-inline-environment-variables', { include: ['KETTLEBOOK_API_URL'] }],
            // The worklets plugin must be listed last.
            'react-native-worklets/plugin',
        ],
    };
};
