import { defineEndpoint } from '@homestand/domain/api/endpoint';
import appLinks from '@homestand/domain/links/appLinks.json' with { type: 'json' };
import { allowAnyone } from '../access/policies.ts';
import { createNotFoundError } from '../http/errors.ts';
import { serializeResponse } from '../http/RawResponse.ts';
import { defineRoute, type Route } from '../http/route.ts';
import type { Settings } from '../settings.ts';

function buildAppleAssociation({ appleTeamId, applicationId }: Settings): object | null {
  if (appleTeamId === undefined) return null;
  const components = appLinks.pathPrefixes.map((prefix) => ({ '/': `${prefix}*` }));
  return { applinks: { details: [{ appIDs: [`${appleTeamId}.${applicationId}`], components }] } };
}

function buildAssetLinks({ androidCertificateFingerprints, applicationId }: Settings): object | null {
  if (androidCertificateFingerprints.length === 0) return null;
  const target = {
    namespace: 'android_app',
    package_name: applicationId,
    sha256_cert_fingerprints: androidCertificateFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/** Answers 404 when buildContent returns null. */
function defineWellKnownRoute(
  fileName: string,
  summary: string,
  buildContent: (settings: Settings) => object | null,
): Route {
  return defineRoute(
    defineEndpoint({ method: 'GET', path: `/.well-known/${fileName}`, summary }),
    allowAnyone,
    (_input, { settings }) => {
      const content = buildContent(settings);
      if (content === null) throw createNotFoundError('File');
      return Promise.resolve(serializeResponse(content));
    },
  );
}

export const appLinkRoutes: Route[] = [
  defineWellKnownRoute(
    'apple-app-site-association',
    'Lets iOS open shared links in the app. Needs APPLE_TEAM_ID.',
    buildAppleAssociation,
  ),
  defineWellKnownRoute(
    'assetlinks.json',
    'Lets Android open shared links in the app. Needs ANDROID_CERT_FINGERPRINTS.',
    buildAssetLinks,
  ),
];
