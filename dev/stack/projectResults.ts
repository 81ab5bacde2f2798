import type { components } from '@/lib/api/schema.generated';

import type { ApiClient } from './apiClient';

export type ProjectResults = Pick<
  components['schemas']['ChangePage'],
  'checklists' | 'answers' | 'photos'
>;

/** Returns the server's current records for a project, from every page of its results. */
export async function fetchProjectResults(
  integration: ApiClient,
  projectId: string,
): Promise<ProjectResults> {
  const results: ProjectResults = { checklists: [], answers: [], photos: [] };
  let since: string | undefined;
  while (true) {
    const { data: page } = await integration.GET('/integration/projects/{project_id}/results', {
      params: { path: { project_id: projectId }, query: { since } },
    });
    if (!page) throw new Error(`The results page of project ${projectId} has no body`);
    results.checklists.push(...page.checklists);
    results.answers.push(...page.answers);
    results.photos.push(...page.photos);
    if (!page.hasMore) return results;
    since = page.cursor;
  }
}
