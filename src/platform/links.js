import { Linking, Platform } from 'react-native';

const getMapUrl = query =>
  Platform.OS === 'ios'
    ? `https://maps.apple.com/?q=${encodeURIComponent(query)}`
    : `geo:0,0?q=${encodeURIComponent(query)}`;

/** `openUrl` and `openMap` reject when no installed app handles the URL. */
export const links = {
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  openMap: query => Linking.openURL(getMapUrl(query)),
};
