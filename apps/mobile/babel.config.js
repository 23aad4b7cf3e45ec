const { assertReleaseConfig, RELEASE_VARIABLES } = require('./releaseConfig');

module.exports = api => {
  const isRelease = api.env('production');
  if (isRelease) assertReleaseConfig(process.env);

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: isRelease ? RELEASE_VARIABLES : ['PORT'] },
      ],
    ],
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
