import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = EXECUTABLE_NAMES.flatMap(name =>
    PATH.split(path.delimiter).map(directory => path.join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
