import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { createScratchDatabase } from '@liftbar/stand-ins/database';
import express from 'express';
import { runExpo, WEB_PROJECT } from './bundler';
import { startStack } from './stack';

const BUILT_APP = join(WEB_PROJECT, 'dist');
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumPath() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = BROWSER_NAMES.flatMap((name) =>
    folders.map((folder) => join(folder, name))
  );
  const path = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!path)
    throw new Error(
      'Chromium is not on the PATH: install it, or set CHROMIUM_PATH.'
    );
  return path;
}

export async function buildWebApp() {
  const [code] = await once(runExpo('export', '--platform', 'web'), 'exit');
  if (code !== 0) throw new Error('The browser build failed.');
}

/** The stack on a database of its own, serving what `buildWebApp` made. */
export async function startScratchStack() {
  const database = await createScratchDatabase();
  const stack = await startStack(database.url, 0);
  stack.front.use(express.static(BUILT_APP), (_request, response) =>
    response.sendFile('index.html', { root: BUILT_APP })
  );
  return {
    ...stack,
    databaseUrl: database.url,
    async stop() {
      await stack.stop();
      await database.drop();
    },
  };
}
