/// <reference types="node" />
import { readFileSync } from 'node:fs';
import { bundleProblems } from './bundle-problems';

const readExported = (file: string) =>
  JSON.parse(readFileSync(`dist/${file}`, 'utf8'));

for (const platform of ['android', 'ios']) {
  const bundle: string =
    readExported('metadata.json').fileMetadata[platform].bundle;
  const sources: string[] = readExported(`${bundle}.map`).sources;
  const problems = bundleProblems(sources);
  for (const problem of problems)
    console.error(`The ${platform} bundle ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
  else
    console.log(
      `The ${platform} bundle has the Bluetooth adapter and no stand-in (${sources.length} files).`
    );
}
