import path from 'node:path';

export const projectRoot = path.resolve(__dirname, '../..');
export const buildDirectory = path.join(projectRoot, 'build');
export const serverDirectory = path.join(projectRoot, 'server');
export const pythonBinDirectory = path.join(serverDirectory, '.venv/bin');
