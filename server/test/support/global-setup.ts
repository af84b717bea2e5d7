import type { TestProject } from 'vitest/node';
import { dropDatabase } from '../../dev/database-admin.js';
import { createTemplateDatabase } from './test-database.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

export default async function setUpTemplateDatabase(project: TestProject) {
  const templateDatabaseUrl = await createTemplateDatabase();
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
