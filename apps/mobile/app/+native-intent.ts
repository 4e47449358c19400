import { isFileUrl, isShareUrl } from '../lib/import/incoming-url';

/** A file is no route. It reaches the import preview through the files port. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}) {
  if (!isFileUrl(path) && !isShareUrl(path)) return path;
  return initial ? '/' : null;
}
