import { runCommand } from '@liftbar/server/command';
import { describeError } from '@liftbar/server/describe-error';
import {
  DEV_DATABASE_URL,
  ensureDevDatabase,
} from '@liftbar/stand-ins/database';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { startBundler } from './bundler';
import { seedDemoData } from './demo-data';
import { demoLogin } from './panel-state';
import { startStack } from './stack';

const port = Number(process.env.PORT || 8080);

runCommand(async () => {
  await ensureDevDatabase().catch((error: unknown) => {
    throw new Error(
      `Cannot use PostgreSQL (${describeError(error).message}): start it, or set DATABASE_URL=postgres://user:password@localhost:5432/liftbar_dev`
    );
  });
  const stack = await startStack(DEV_DATABASE_URL, port).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(
        `Port ${port} is taken: stop what is using it, or run PORT=${port + 1} npm run dev`
      );
    }
  );

  // The bundler is the only other process, and neither outlives the other.
  const bundler = await startBundler();
  process.on('exit', () => bundler.child.kill());
  bundler.child.on('exit', (code) => process.exit(code));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => process.exit());
  stack.front.use(createProxyMiddleware({ target: bundler.url, ws: true }));

  console.log('Preparing the app. The first start takes about a minute.');
  await Promise.all([seedDemoData(stack), bundler.warmUp()]);
  console.log(`\nLiftbar is running at ${stack.url}`);
  console.log(
    `Sign in as ${demoLogin('user')}: the code appears beside the app. Ctrl-C stops everything.\n`
  );
});
