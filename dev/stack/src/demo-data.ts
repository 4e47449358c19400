import { createHttpClient, type ApiAuth } from '@liftbar/api-client';
import { pairGate } from '@liftbar/mobile/lib/gates/pair-gate';
import { runtimeOf } from '@liftbar/mobile/lib/session/runtime';
import { createFakeTransport } from '@liftbar/stand-ins/fake-transport';
import { createMemoryPorts } from '@liftbar/stand-ins/memory-ports';
import type { Role } from '@liftbar/types';
import { demoLogin } from './panel-state';
import type { Stack } from './stack';

const GATE_NAMES = ['Main barrier', 'Garage door'];

/** The app without its screens, signed in by a mailed code. */
export async function signInHeadless(
  { url, mail, yard }: Stack,
  email: string
) {
  const runtime = runtimeOf({
    ...createMemoryPorts(),
    createApi: (auth?: ApiAuth) =>
      createHttpClient({ baseUrl: `${url}/api`, auth }),
    transport: createFakeTransport(() => yard.units),
  });
  runtime.phone.watchBluetooth();
  await runtime.ready();
  await runtime.requestCode({ email });
  const signedIn = await runtime.signIn({ email, code: mail.lastCode(email) });
  signedIn.stop();

  return {
    api: signedIn.api,
    async pairNewModule(siteId: string, name: string) {
      const unit = await yard.add();
      const outcome = await pairGate(signedIn, {
        siteId,
        name,
        moduleId: unit.moduleId,
        setupCode: unit.setupCode,
      });
      await yard.save(unit);
      if (outcome.kind !== 'paired')
        throw new Error(`Pairing failed: ${JSON.stringify(outcome)}`);
      return { ...outcome.gate, unit };
    },
  };
}

/** Each step is skipped once done, so a start that was cut short is finished. */
export async function seedDemoData(stack: Stack) {
  if (stack.yard.units.length > GATE_NAMES.length) return;
  const { api, pairNewModule } = await signInHeadless(
    stack,
    demoLogin('owner')
  );
  const [existing] = (await api.listSites()).sites;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const site =
    existing ?? (await api.createSite({ name: 'Riverside Court', timeZone }));
  for (const name of GATE_NAMES.slice(existing?.gates.length))
    await pairNewModule(site.id, name);

  const { members } = await api.listMembers(site.id, {});
  const isMissing = (role: Role) =>
    !members.some((member) => member.role === role);
  for (const role of (['admin', 'operator', 'user'] as const).filter(
    isMissing
  )) {
    await api.addMember(site.id, { email: demoLogin(role), role });
  }
  if (isMissing('temporary')) {
    const host = await signInHeadless(stack, demoLogin('user'));
    await host.api.addMember(site.id, {
      email: demoLogin('temporary'),
      role: 'temporary',
      mode: 'whileAllowed',
    });
  }
  await stack.yard.add();
  // The codes that were mailed for this are spent, and would only mislead.
  stack.mail.inbox.length = 0;
}
