import { defineConfig } from 'vitest/config';

function defineProject(name: string, testTimeout: number) {
  const include = [`test/${name}/**/*.test.{ts,tsx}`];
  return { test: { name, include, testTimeout, hookTimeout: testTimeout } };
}

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      defineProject('unit', 60_000),
      defineProject('vision', 120_000),
      defineProject('server', 120_000),
      defineProject('android', 480_000),
    ],
  },
});
