import express, { Router } from 'express';

// Expo puts a hash of the content in the name of every file under these.
const HASHED = /^\/(_expo\/static|assets)\//;

/** Serves the exported web app, and its one page for any address that a browser opens. */
export function webApp(folder: string): Router {
  return Router()
    .use(
      express.static(folder, {
        redirect: false,
        setHeaders(response) {
          const hashed = HASHED.test(response.req.path);
          response.set(
            'Cache-Control',
            hashed ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      }),
    )
    .get('/{*page}', (request, response, next) => {
      // A missing script or image must be a 404, or a cache would keep the page under its name.
      const isFile = HASHED.test(request.path) || /^\/[^/]+\.\w+$/.test(request.path);
      if (isFile || !request.accepts('html')) return next();
      response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: folder });
    });
}
