import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

export const LOCALES_DIRECTORY = 'src/i18n/locales';

/** Runs an installed package's executable in `directory` and returns its standard output. */
export function runTool(
  commandLine: string[],
  directory = '.',
  environment: Record<string, string> = {},
): string {
  return execFileSync('npx', ['--no', '--', ...commandLine], {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function runAutolinking<Output>(command: string, platform: 'ios' | 'android'): Output {
  return JSON.parse(
    runTool(['expo-modules-autolinking', command, '--platform', platform, '--json']),
  );
}

export function listLanguages(): string[] {
  return readdirSync(LOCALES_DIRECTORY, { withFileTypes: true })
    .filter((directoryEntry) => directoryEntry.isDirectory())
    .map(({ name }) => name);
}

export function getLanguageCode(languageTag: string): string {
  return new Intl.Locale(languageTag).language;
}
