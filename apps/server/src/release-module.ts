import { openDatabase } from '@liftbar/db';
import { moduleIdSchema } from '@liftbar/types';
import { runCommand } from './command';
import { releaseModule } from './gates/removal';
import { readSettings, settingsSchema } from './settings';

runCommand(async () => {
  const moduleId = moduleIdSchema.safeParse(process.argv[2]).data;
  if (!moduleId) {
    throw new Error(
      'Usage: npm run release-module -- <module id, 10 hex digits>'
    );
  }
  const settings = readSettings(
    settingsSchema.pick({ DATABASE_URL: true }),
    process.env
  );
  const db = openDatabase(settings.DATABASE_URL);
  const gate = await releaseModule(db, moduleId);
  await db.$client.end();
  if (!gate) throw new Error(`No gate uses module ${moduleId}.`);
  console.log(`Removed the gate "${gate.name}". Module ${moduleId} is free.`);
});
