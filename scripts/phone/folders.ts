import path from 'node:path';

export const workspace = path.resolve(import.meta.dirname, '../..');
export const appFolder = path.join(workspace, 'app');
export const outputFolder = path.join(workspace, '.cache/phone');
