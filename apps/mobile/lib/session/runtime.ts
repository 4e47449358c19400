import {
  sessionSchema,
  type Session,
  type SignInRequest,
} from '@liftbar/types';
import { createStore } from 'zustand/vanilla';
import { createAccessStore } from '../credentials/access-store';
import { createOpener } from '../open/opener';
import { createPhone, type Phone } from '../phone';
import type { Ports } from '../ports';
import { STORED } from '../storage/keys';
import { createServices } from './services';
import { startSync } from './sync';

export type SignedIn = Awaited<ReturnType<typeof openAccount>>;

async function openAccount(
  phone: Phone,
  { token, account }: Session,
  onUnauthorized: () => void
) {
  const services = createServices(
    phone,
    phone.createApi({ token, onUnauthorized }),
    account.id
  );
  await Promise.all([services.access.restore(), services.removals.restore()]);
  return {
    ...services,
    ...startSync(services),
    account,
    opener: createOpener(services),
  };
}

interface SessionState {
  /** `unreadable`: storage failed, which is not the same as being signed out. */
  status: 'starting' | 'unreadable' | 'signedOut' | 'signedIn';
  signedIn?: SignedIn;
  /** The sign-in came from storage, not from the Sign-in screen. */
  returning?: boolean;
  /** The server ended the sign-in, not the person. */
  lapsed?: boolean;
}

export type Runtime = ReturnType<typeof createRuntime>;

/** The whole app below its screens. */
function createRuntime(ports: Ports) {
  const phone = createPhone(ports);
  const { records, secretRecords } = phone;
  const store = createStore<SessionState>(() => ({ status: 'starting' }));
  const show = (state: SessionState) => store.setState(state, true);
  const anonymous = ports.createApi();

  const forgetSession = () =>
    Promise.allSettled([
      records.remove(STORED.signedIn),
      secretRecords.remove(STORED.session),
    ]);

  async function leave(signedIn: SignedIn, lapsed: boolean) {
    if (store.getState().signedIn !== signedIn) return;
    signedIn.stop();
    show({ status: 'signedOut', lapsed });
    await Promise.all([signedIn.access.wipe(), forgetSession()]);
  }

  async function enter(session: Session, returning = false) {
    const opening: Promise<SignedIn> = openAccount(phone, session, async () =>
      leave(await opening, true)
    );
    const signedIn = await opening;
    show({ status: 'signedIn', signedIn, returning });
    return signedIn;
  }

  async function start() {
    try {
      const [session, isOurs] = await Promise.all([
        secretRecords.read(STORED.session, sessionSchema),
        records.has(STORED.signedIn),
      ]);
      if (session && isOurs) return void (await enter(session, true));
      // iOS keeps secrets after an uninstall; a new install must not use them.
      if (session)
        await Promise.all([
          createAccessStore(phone, anonymous, session.account.id).wipe(),
          forgetSession(),
        ]);
      show({ status: 'signedOut' });
    } catch {
      show({ status: 'unreadable' });
    }
  }
  let started = start();

  /** Resolves once storage is read. After a failed read, it tries again. */
  async function ready() {
    if (store.getState().status === 'unreadable') {
      show({ status: 'starting' });
      started = start();
    }
    await started;
    return store.getState().signedIn;
  }
  // A start in the background may have met a locked phone.
  phone.store.subscribe((now, before) => {
    if (now.foreground && !before.foreground) void ready();
  });

  return {
    phone,
    store,
    requestCode: anonymous.requestCode,

    ready,

    startAfresh: () => show({ status: 'signedOut' }),

    async signIn(request: SignInRequest) {
      const session = await anonymous.signIn(request);
      // The code is spent, so a failed write must not waste the sign-in.
      await Promise.allSettled([
        secretRecords.write(STORED.session, session),
        records.write(STORED.signedIn, true),
      ]);
      return enter(session);
    },

    async signOut(signedIn: SignedIn) {
      phone.store.setState({ pendingImport: null });
      await leave(signedIn, false);
      // With no connection the token lapses by itself, and no phone holds it.
      await signedIn.api.signOut().catch(() => {});
    },
  };
}

const runtimes = new WeakMap<Ports, Runtime>();

/** The screens and the background task share one, so they never race on storage. */
export function runtimeOf(ports: Ports) {
  const runtime = runtimes.get(ports) ?? createRuntime(ports);
  runtimes.set(ports, runtime);
  return runtime;
}
