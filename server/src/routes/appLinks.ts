import { APPLICATION_ID } from '@inkfield/core';
import type { Router } from 'express';
import type { AppContext } from '../context';

/** Serves the files that let iOS and Android open share links in the app. A platform without its setting gets 404. */
export function addAppLinkRoutes(
  router: Router,
  { config: { appleTeamId, androidCertificateFingerprints } }: AppContext,
): void {
  if (appleTeamId) {
    router.get(
      '/.well-known/apple-app-site-association',
      (_request, response) => {
        response.json({
          applinks: {
            details: [
              {
                appIDs: [`${appleTeamId}.${APPLICATION_ID}`],
                components: [{ '/': '/f/*' }],
              },
            ],
          },
        });
      },
    );
  }

  if (androidCertificateFingerprints.length > 0) {
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APPLICATION_ID,
            // Digital Asset Links accepts only uppercase hexadecimal digits.
            sha256_cert_fingerprints: androidCertificateFingerprints.map(
              fingerprint => fingerprint.toUpperCase(),
            ),
          },
        },
      ]);
    });
  }
}
