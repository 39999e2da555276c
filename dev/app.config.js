module.exports = {
  name: 'FirstFix',
  slug: 'firstfix',
  scheme: 'exp+firstfix',
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: require.resolve('../assets/favicon.png') },
};
