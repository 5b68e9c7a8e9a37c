import type { KnipConfig } from 'knip';

const config: KnipConfig = {
  ignoreBinaries: ['ffmpeg', 'mount', 'umount', 'prlimit'],
  workspaces: {
    '.': {
      entry: ['dev/fixed-score-matchers.ts', 'bench/routes/matchers.ts', 'e2e/support/*.cjs'],
      // The build copies their files.
      ignoreDependencies: [/^@expo-google-fonts\//],
    },
    core: { includeEntryExports: true },
    server: { entry: ['src/cli/main.ts', 'src/**/*-worker.ts', 'test/**/*.test.ts'] },
    app: {
      entry: ['index.web.ts', 'src/**/*.{web,ios}.{ts,tsx}'],
      // Babel's output and the camera's frame processors load them.
      ignoreDependencies: ['@babel/runtime', 'react-native-vision-camera-worklets'],
    },
  },
};

export default config;
