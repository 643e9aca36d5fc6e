import { createCatalog, type CatalogContent } from '@fantail/domain';
import { BUNDLED_CONTENT } from '../../content';
import type { TestPhone } from './createTestPhone';

/** Replaces the bundled places or categories in the phone's memory. */
export function replaceCatalog({ services }: TestPhone, content: Partial<CatalogContent>) {
  services.catalog.store.setState({ catalog: createCatalog({ ...BUNDLED_CONTENT, ...content }) });
}
