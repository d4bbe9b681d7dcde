import { defineEndpoint } from './endpoint.ts';

export const legalPagesApi = {
  getTermsPage: defineEndpoint({ method: 'GET', path: '/terms', summary: 'The terms of use, as HTML.' }),
  getPrivacyPage: defineEndpoint({ method: 'GET', path: '/privacy', summary: 'The privacy policy, as HTML.' }),
  getContactPage: defineEndpoint({ method: 'GET', path: '/contact', summary: "The operator's details, as HTML." }),
};

export const LEGAL_LINKS = [
  { label: 'Terms', path: legalPagesApi.getTermsPage.path },
  { label: 'Privacy', path: legalPagesApi.getPrivacyPage.path },
  { label: 'Contact', path: legalPagesApi.getContactPage.path },
];
