import { transformWithOxc } from 'vite';

/** A Vite plugin for the project's `.js` files, which hold JSX. */
export const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /\/node_modules\// } },
    handler: (code, id) =>
      transformWithOxc(code, id, {
        lang: 'jsx',
        jsx: { runtime: 'automatic' },
      }),
  },
};
