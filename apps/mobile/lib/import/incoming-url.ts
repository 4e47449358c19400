/** What "Open with" hands over. */
export const isFileUrl = (url: string) => /^(content|file):/.test(url);

/** What expo-sharing opens after Android's "Share". */
export const isShareUrl = (url: string) => url.endsWith('://expo-sharing');
