import type { AssignmentDetail, AssignmentTab } from '@/lib/api/generated';
import { ASSIGNMENT_TABS, TABS_BY_STATUS } from '@/lib/assignments/local-state';

import { fakeApi, type FakeRequest } from './fake-api';

export function buildReportResponse(
  { body }: Pick<FakeRequest, 'body'>,
  assignmentId = 'assignment-1',
) {
  return {
    ...body,
    assignment_id: assignmentId,
    status: 'pending',
    photos: body.photo_paths.map((path: string) => ({ path, url: `https://storage.test/${path}` })),
    submitted_at: new Date().toISOString(),
    revision: 1,
    correction_request: null,
    review_reason: null,
    reviewed_at: null,
  };
}

/** Serves the worker's assignment routes and `POST /uploads`. Start, Cancel and Submit succeed. */
export function serveAssignments(...initialAssignments: AssignmentDetail[]) {
  const assignments = initialAssignments.map((assignment) => ({ ...assignment }));
  const listTab = (tab: AssignmentTab) =>
    assignments.filter(({ status }) => TABS_BY_STATUS[status] === tab).map((item) => ({ ...item }));
  let uploadCount = 0;

  fakeApi.setRoute('GET /assignments', ({ query }: FakeRequest) => ({
    items: listTab(query.tab as AssignmentTab),
    next_cursor: null,
  }));
  fakeApi.setRoute('GET /assignments/counts', () =>
    Object.fromEntries(ASSIGNMENT_TABS.map((tab) => [tab, listTab(tab).length])),
  );
  fakeApi.setRoute('POST /uploads', () => {
    uploadCount += 1;
    return {
      path: `upload-${uploadCount}`,
      url: `https://storage.test/upload-${uploadCount}`,
      headers: {},
    };
  });

  for (const assignment of assignments) {
    const path = `/assignments/${assignment.id}`;
    const update = (changes: Partial<AssignmentDetail>) => ({
      ...Object.assign(assignment, changes),
    });
    fakeApi.setRoute(`GET ${path}`, () => ({ ...assignment }));
    fakeApi.setRoute(`POST ${path}/start`, ({ body }: FakeRequest) =>
      update({ started_at: body.client_started_at }),
    );
    fakeApi.setRoute(`POST ${path}/cancel`, ({ body }: FakeRequest) =>
      update({ status: 'cancelled', cancelled_at: body.client_cancelled_at }),
    );
    fakeApi.setRoute(`POST ${path}/report`, (request: FakeRequest) => {
      const report = buildReportResponse(request, assignment.id);
      update({
        status: 'reported',
        reported_at: report.client_submitted_at,
        correction_request: null,
        report,
      });
      return report;
    });
  }
}
