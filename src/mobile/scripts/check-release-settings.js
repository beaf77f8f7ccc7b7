// Gradle and Xcode run this script before they bundle a release build.

const apiUrl = process.env.STANDFAST_API_URL ?? '';

if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
  // Xcode lists output that starts with "error:" as a build error.
  console.error(
    `error: STANDFAST_API_URL must be an https URL in a release build, received "${apiUrl}"`,
  );
  process.exitCode = 1;
}
