import type { Files, ListFile } from '@liftbar/mobile/lib/ports';

let receive: ((file: ListFile) => void) | undefined;

export const files: Files = {
  async share(name, content) {
    const href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
  },

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
      });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                size: () => file.size,
                read: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null
        );
      };
      input.click();
    }),

  watchIncoming(listener) {
    receive = listener;
  },
};

/** Stands in for another app's share sheet. */
export async function shareFileIntoApp() {
  const file = await files.pick();
  if (file) receive?.(file);
}
