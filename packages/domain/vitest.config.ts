import { defineConfig } from 'vitest/config';

// Stryker runs the suite once per mutant. Loading the modules once per run is several times faster.
export default defineConfig({ test: { isolate: false } });
