import { contract } from '@clubmatch/contract';
import { refusals } from '@clubmatch/contract/refusals';
import type { RouteMeta } from '@clubmatch/contract/route';
import { experimental_ArkTypeToJsonSchemaConverter as ArkTypeConverter } from '@orpc/arktype';
import { OpenAPIGenerator } from '@orpc/openapi';
import { traverseContractProcedures } from '@orpc/server';

export async function describeApi() {
  const converter = new ArkTypeConverter({ fallback: { default: (context) => context.base } });
  const document = await new OpenAPIGenerator({ schemaConverters: [converter] }).generate(
    contract,
    {
      info: { title: 'Clubmatch', version: '1' },
      servers: [{ url: '/api' }],
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
        schemas: {
          Refusal: {
            type: 'object',
            required: ['code', 'status'],
            properties: {
              code: { enum: Object.keys(refusals) },
              status: { type: 'integer' },
              data: { type: 'object' },
            },
          },
        },
      },
    },
  );

  const refusal = {
    description: 'A refusal',
    content: { 'application/json': { schema: { $ref: '#/components/schemas/Refusal' } } },
  };
  traverseContractProcedures({ router: contract, path: [] }, ({ contract: procedure, path }) => {
    const { route } = procedure['~orpc'];
    const meta = procedure['~orpc'].meta as RouteMeta;
    const operation = document.paths?.[route.path ?? '']?.[route.method?.toLowerCase() as 'get'];
    if (!operation) return;
    Object.assign(operation, {
      tags: path.slice(0, 1),
      security: meta.access === 'anyone' ? [] : [{ accessToken: [] }],
      responses: { ...operation.responses, default: refusal },
      ...(meta.access === 'admin' && { description: 'For admins only.' }),
    });
  });
  return document;
}
