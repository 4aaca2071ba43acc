// The React Native preset transforms images but not fonts. Metro resolves an asset to a numeric id.
module.exports = {
    process: () => ({ code: 'module.exports = 1;' }),
};
