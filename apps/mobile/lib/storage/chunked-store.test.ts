import { createMemoryDisk } from '@liftbar/stand-ins/memory-ports';
import { chunkedStore } from './chunked-store';

const [OLD, NEW] = ['o'.repeat(6000), 'n'.repeat(4000)];

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'cut after %i writes, the value is whole and can be wiped',
  async (writes) => {
    const { secrets } = createMemoryDisk();
    const store = chunkedStore(secrets);
    await store.set('key', OLD);

    let left = writes;
    const cut =
      (write) =>
      (...input) =>
        left-- > 0 ? write(...input) : Promise.reject(new Error('Killed'));
    await chunkedStore({
      get: secrets.get,
      set: cut(secrets.set),
      remove: cut(secrets.remove),
    })
      .set('key', NEW)
      .catch(() => {});

    expect(await store.get('key')).toBe(writes < 4 ? OLD : NEW);
    await store.remove('key');
    expect(secrets.entries.size).toBe(0);
  }
);
