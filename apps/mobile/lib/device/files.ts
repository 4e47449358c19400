import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { isFileUrl } from '../import/incoming-url';
import type { Files, ListFile } from '../ports';
import { watchForeground } from './foreground';

const listFileAt = (uri: string): ListFile => ({
  size: () => new File(uri).size,
  read: () => new File(uri).bytes(),
});

/** The resolving calls would request any web address that was shared. */
function takeSharedUri() {
  // On iOS this throws, since the app has no share extension.
  if (Platform.OS !== 'android') return undefined;
  const payloads = Sharing.getSharedPayloads();
  if (payloads.length > 0) Sharing.clearSharedPayloads();
  return payloads.map(({ value }) => value).find(isFileUrl);
}

export const files: Files = {
  async share(name, content) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await Sharing.shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },

  async pick() {
    // Apps label CSV files in many ways, so any type may be picked.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    return assets?.[0] ? listFileAt(assets[0].uri) : null;
  },

  watchIncoming(listener) {
    let launchUrl: string | null = null;
    const receive = (url: string | null) => {
      const uri = url && isFileUrl(url) ? url : takeSharedUri();
      if (uri) listener(listFileAt(uri));
    };
    Linking.addEventListener('url', ({ url }) => receive(url));
    // The background task can start this code long before a screen is launched.
    watchForeground(async (foreground) => {
      if (!foreground) return;
      const url = await Linking.getInitialURL();
      receive(url === launchUrl ? null : url);
      launchUrl = url;
    });
  },
};
