// Plain JavaScript, because an older Node cannot run the TypeScript that this check guards.
const REQUIRED_MAJOR_VERSION = 24;

if (Number.parseInt(process.versions.node, 10) !== REQUIRED_MAJOR_VERSION) {
  console.error(
    `Venula needs Node ${REQUIRED_MAJOR_VERSION}, found ${process.version}. Install it from nodejs.org or run "nvm use".`,
  );
  process.exit(1);
}
