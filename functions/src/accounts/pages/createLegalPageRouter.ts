import { formatCalendarDate, getPrivacyPolicy, getTermsOfUse, type LegalDocument } from '@fantail/domain';
import { Router } from 'express';
import type { ContextGetter } from '../../common/FunctionContext';
import { createPageHandler } from '../../pages/createPageHandler';
import { html, type Html } from '../../pages/html';
import type { Page } from '../../pages/sendPage';

function renderSection({ heading, paragraphs }: LegalDocument['sections'][number]): Html {
  return html`<section class="card">
    <h2>${heading}</h2>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
  </section>`;
}

function createLegalPage({ title, revisionDate, summary, sections }: LegalDocument): Page {
  return {
    title,
    body: html`<hgroup>
        <h1>${title}</h1>
        <p class="secondary">Updated ${formatCalendarDate(revisionDate)}</p>
      </hgroup>
      <p>${summary}</p>
      ${sections.map(renderSection)}`,
  };
}

export function createLegalPageRouter(getContext: ContextGetter): Router {
  return Router()
    .get(
      '/terms',
      createPageHandler(getContext, ({ config }) => createLegalPage(getTermsOfUse(config.contactEmail))),
    )
    .get(
      '/privacy',
      createPageHandler(getContext, ({ config }) => createLegalPage(getPrivacyPolicy(config.contactEmail))),
    );
}
