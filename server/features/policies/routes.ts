import { POLICY_PAGES } from '@flower/domain/policies';
import { LANGUAGES } from '@flower/domain/problems';
import { z } from 'zod';
import type { Routes } from '../../core/http/api';
import { languageOf } from '../../core/http/errors';
import { policyPage, TITLES } from '../../templates/policies/page';
import { readOwnTexts } from './ownTexts';

const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
  vary: 'accept-language',
};

export const policyRoutes: Routes = (api, { settings }) => {
  const ownText = readOwnTexts(settings.POLICY_DIR);
  const querystring = z.object({ lang: z.enum(LANGUAGES).optional() });
  for (const page of POLICY_PAGES) {
    api.get(
      `/${page}`,
      { config: { access: 'anyone' }, schema: { summary: `${TITLES[page].en}, as a web page`, querystring } },
      (request, reply) => {
        const language = request.query.lang ?? languageOf(request);
        return reply.headers(HEADERS).send(policyPage(page, language, settings, ownText(page, language)).markup);
      },
    );
  }
};
