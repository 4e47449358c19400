import { randomInt } from 'node:crypto';
import { runSql } from '@liftbar/stand-ins/database';
import { SimulatedModule } from '@liftbar/stand-ins/simulated-module';

export type ModuleYard = Awaited<ReturnType<typeof openModuleYard>>;

/** The simulated modules. They are kept in the database, to stay in step with it. */
export async function openModuleYard(databaseUrl: string) {
  await runSql(
    databaseUrl,
    `create schema if not exists dev;
     create table if not exists dev.modules
       (position serial, id text primary key, unit jsonb not null)`
  );
  const rows = await runSql(
    databaseUrl,
    'select unit from dev.modules order by position'
  );
  const units = rows.map(({ unit }) => new SimulatedModule(unit));

  const save = ({ moduleId, setupCode, flash }: SimulatedModule) =>
    runSql(
      databaseUrl,
      `insert into dev.modules (id, unit) values ($1, $2)
       on conflict (id) do update set unit = $2`,
      [moduleId, { moduleId, setupCode, flash }]
    );

  return {
    units,
    save,

    find(moduleId: string) {
      const unit = units.find((each) => each.moduleId === moduleId);
      if (!unit) throw new Error(`No simulated module has the id ${moduleId}`);
      return unit;
    },

    async add() {
      const unit = new SimulatedModule({
        setupCode: String(randomInt(1e8)).padStart(8, '0'),
      });
      units.push(unit);
      await save(unit);
      return unit;
    },
  };
}
