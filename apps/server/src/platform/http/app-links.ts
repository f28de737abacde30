import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** The files by which iOS and Android learn that this server's links may open the phone app. */
export function mountAppLinks(app: FastifyInstance, { iosApp, androidApp }: Settings): void {
  app.get('/.well-known/apple-app-site-association', (_request, reply) => {
    if (!iosApp) return reply.callNotFound();
    const components = [{ '/': '/api/*', exclude: true }, { '/': '*' }];
    return reply.send({
      applinks: { details: [{ appIDs: [iosApp], components }] },
      webcredentials: { apps: [iosApp] },
    });
  });

  app.get('/.well-known/assetlinks.json', (_request, reply) => {
    if (!androidApp) return reply.callNotFound();
    return reply.send([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.name,
          sha256_cert_fingerprints: androidApp.fingerprints,
        },
      },
    ]);
  });
}
