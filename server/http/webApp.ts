import { existsSync } from 'node:fs';
import { join } from 'node:path';
import express, { Router } from 'express';

/** Expo names every file in these directories by its content hash. */
const HASHED_DIRECTORIES = ['_expo', 'assets'];

/** Serves the built browser app. A path with no file extension is a screen, and gets the page. */
export function createWebAppRouter(directory: string): Router {
  const router = Router();
  if (!existsSync(directory)) return router;

  for (const name of HASHED_DIRECTORIES) {
    router.use(`/${name}`, express.static(join(directory, name), { immutable: true, maxAge: '1y' }));
  }
  router.use(express.static(directory));
  router.get(/^[^.]*$/, (_request, response) => response.sendFile('index.html', { root: directory }));
  return router;
}
