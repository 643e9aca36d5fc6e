module.exports = {
  name: 'Fantail Dev',
  slug: 'fantail',
  scheme: 'fantail',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: {
    // Set these variables only when the development build was made with them.
    hasGoogleMapsKey: {
      android: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY),
      ios: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY),
    },
  },
};
