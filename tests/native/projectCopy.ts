import { cpSync, existsSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, PROJECT_DIRECTORY, runCommand } from './expoCli';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
  'react-native.config.js',
];

/** `expo prebuild` writes into its project, so the tests run it on a temporary copy. */
export function createProjectCopy(extraFiles: Record<string, string> = {}) {
  const workingDirectory = createTemporaryDirectory();
  const getPath = (relativePath: string) => path.join(workingDirectory, relativePath);

  for (const entry of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, entry), getPath(entry), { recursive: true });
  }
  for (const [fileName, content] of Object.entries(extraFiles)) {
    writeFileSync(getPath(fileName), content);
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), getPath('node_modules'));

  return {
    getPath,
    hasFile: (relativePath: string) => existsSync(getPath(relativePath)),
    readFile: (relativePath: string) => readFileSync(getPath(relativePath), 'utf8'),
    runPrebuild: () => runCommand(['expo', 'prebuild', '--no-install'], { workingDirectory }),
    async listLinkedPackages(platform: string) {
      const output = await runCommand(
        ['expo-modules-autolinking', 'react-native-config', '--platform', platform, '--json'],
        { workingDirectory },
      );
      return Object.keys(JSON.parse(output).dependencies);
    },
  };
}
