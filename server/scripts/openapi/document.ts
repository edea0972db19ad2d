import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { adminOperations } from './adminOperations.js';
import { deviceOperations } from './deviceOperations.js';
import { publicOperations } from './publicOperations.js';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

export function buildOpenApiDocument(): OpenApiDocument {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'deviceToken', {
    type: 'http',
    scheme: 'bearer',
    description: 'The `authToken` from `POST /devices`.',
  });
  registry.registerComponent('securitySchemes', 'adminToken', {
    type: 'http',
    scheme: 'bearer',
    description: 'The value of `ADMIN_TOKEN`.',
  });

  for (const operation of publicOperations) {
    registry.registerPath({ security: [], ...operation });
  }
  for (const operation of deviceOperations) {
    registry.registerPath({ security: [{ deviceToken: [] }], ...operation });
  }
  for (const operation of adminOperations) {
    registry.registerPath({ security: [{ adminToken: [] }], ...operation });
  }

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Ramen Check Log timeline API', version: '1.0.0' },
  });
}
