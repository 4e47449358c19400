import { t } from '@liftbar/i18n';
import { failureNotice } from '@liftbar/mobile/lib/api/failures';
import { runtimeOf } from '@liftbar/mobile/lib/session/runtime';
import { demoLogin, type PanelState } from '@liftbar/stack/panel-state';
import { ROLES } from '@liftbar/types';
import { showToast } from '@liftbar/ui';
import { ports } from '../ports';

/** The ordinary sign-in, with the code taken from the caught mail. */
async function signInAs(email: string) {
  const runtime = runtimeOf(ports);
  try {
    await runtime.requestCode({ email });
    const { mail }: PanelState = await (await fetch('/dev/panel')).json();
    const code = mail.find(({ to }) => to === email)?.subject.slice(0, 6) ?? '';
    const { signedIn } = runtime.store.getState();
    if (signedIn) await runtime.signOut(signedIn);
    await runtime.signIn({ email, code });
  } catch (error) {
    showToast(failureNotice(error));
  }
}

export function DemoLogins() {
  return (
    <section>
      <h2>Demo logins</h2>
      {ROLES.map((role) => (
        <div key={role} className="line">
          <span>{demoLogin(role)}</span>
          <button
            aria-label={`Sign in as ${t(`role.${role}`)}`}
            onClick={() => signInAs(demoLogin(role))}
          >
            Sign in
          </button>
        </div>
      ))}
    </section>
  );
}
