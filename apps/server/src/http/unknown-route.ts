import type { RequestHandler } from 'express';

import { ApiError, NotFoundError } from './errors.js';
import { routes } from './routes.js';

/** Responds 405 when the path exists for other methods, and 404 otherwise. */
export const rejectUnknownRoute: RequestHandler = ({ method, path }, response) => {
  const allowedMethods = routes
    .filter(route => matchesTemplate(route.path, path))
    .map(route => route.method.toUpperCase());
  if (allowedMethods.length === 0) {
    throw new NotFoundError('route', `${method} ${path}`);
  }
  response.set('Allow', [...new Set(allowedMethods)].join(', '));
  throw new ApiError(405, 'method_not_allowed', `method ${method} is not allowed for ${path}`);
};

function matchesTemplate(template: string, path: string): boolean {
  const [templateParts, pathParts] = [template.split('/'), path.split('/')];
  return (
    templateParts.length === pathParts.length &&
    templateParts.every((part, index) =>
      part.startsWith(':') ? pathParts[index] !== '' : pathParts[index] === part
    )
  );
}
