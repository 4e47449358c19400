import { randomBytes } from 'node:crypto';
import { createFakeApi } from './fake-api';
import { SimulatedModule } from './simulated-module';

/** The in-memory API with gates whose modules are already paired. */
export function createFakeSite(gateCount = 1) {
  const server = createFakeApi();
  const units = Array.from({ length: gateCount }, (_, index) => {
    const gateKey = randomBytes(32);
    const unit = new SimulatedModule({
      flash: { gateKey: gateKey.toString('hex'), claimed: true },
    });
    server.gates.push(
      server.prepareGate(
        { name: `Gate ${index + 1}`, moduleId: unit.moduleId },
        gateKey
      )
    );
    return unit;
  });
  return { server, units };
}
