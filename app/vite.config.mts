import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.jsx',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.jsx',
  '.js',
  '.json',
];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

const installable = VitePWA({
  injectRegister: 'script-defer',
  manifest: {
    name: 'Paband',
    short_name: 'Paband',
    description: 'Attendance, schedules and payroll',
    background_color: '#000000',
    theme_color: '#000000',
    icons: [
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
  // A new release waits until the app is closed, so an open page never loses the screens it has yet to load.
  workbox: { globPatterns: ['**/*.{html,js,css,ttf,png,svg,wav,mp3}'], clientsClaim: true },
});

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  base: '/app/',
  plugins: [react(), installable],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    emptyOutDir: true,
    license: { fileName: 'licenses.txt' },
    chunkSizeWarningLimit: 1500,
    rolldownOptions: { moduleTypes },
  },
}));
