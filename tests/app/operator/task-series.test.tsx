import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TaskSeriesDetail } from '@/lib/api/generated';
import {
  createErrorResponse,
  failWithNetworkError,
  failWithTimeout,
  fakeApi,
} from '@/tests/support/fake-api';
import { pressControl } from '@/tests/support/forms';
import {
  buildAssignedTask,
  buildDraftTask,
  buildOperatorTask,
} from '@/tests/support/operator-tasks';
import { renderScreen } from '@/tests/support/render';
import { buildOperator } from '@/tests/support/users';

const user = buildOperator();
const PREVIEW = 'POST /operator/task-series/preview';
const CREATE_SERIES = 'POST /operator/task-series';
const GET_SERIES = 'GET /operator/task-series/series-1';
const UPDATE_SERIES = 'PATCH /operator/task-series/series-1';
const WITHDRAW_SERIES = 'POST /operator/task-series/series-1/withdraw';
const MONDAY = { available_from: '2027-03-01T00:00:00Z', available_until: '2027-03-01T09:00:00Z' };
const CHANGE = { applied_count: 1, skipped_tasks: [{ id: 'task-0', ...MONDAY }] };

function buildSeries(overrides: Partial<TaskSeriesDetail> = {}): TaskSeriesDetail {
  return {
    id: 'series-1',
    version: 1,
    weekdays: [1, 4],
    end_date: '2027-03-31',
    measured_duration: null,
    tasks: [buildAssignedTask({ id: 'task-0', ...MONDAY }), buildOperatorTask()],
    remaining_task_ids: ['task-0', 'task-1'],
    ...overrides,
  };
}

function renderEditor(mode: 'duplicate' | 'editSeries') {
  fakeApi.setRoute('GET /operator/tasks/task-1', buildOperatorTask({ series: buildSeries() }));
  return renderScreen('TaskEditor', { user, params: { taskId: 'task-1', mode } });
}

function renderSeries(reply: object = buildSeries()) {
  fakeApi.setRoute(GET_SERIES, reply);
  return renderScreen('TaskSeries', { user, params: { seriesId: 'series-1' } });
}

describe('publishing a series', () => {
  async function selectRepeat(previewReply: object = [MONDAY]) {
    fakeApi.setRoute(PREVIEW, previewReply);
    await renderEditor('duplicate');
    await pressControl('Go to preview');
    await pressControl('Availability');
    await pressControl('Repeat');
  }

  it('lists the dates that the server computed', async () => {
    await selectRepeat();

    expect(await screen.findByText('Mon 1 Mar, 9:00')).toBeOnTheScreen();
  });

  it('explains the limit on dates', async () => {
    const fieldError = { field: 'end_date', code: 'too_many_occurrences', message: '' };

    await selectRepeat(createErrorResponse(422, 'validation_failed', [fieldError]));

    expect(await screen.findByText(/You can publish up to 60 dates/)).toBeOnTheScreen();
  });

  it('requires a weekday', async () => {
    await selectRepeat();

    await act(async () => fireEvent.press(screen.getByRole('checkbox', { checked: true })));

    expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
  });

  it('repeats the same request after a lost response', async () => {
    fakeApi.setRoute(CREATE_SERIES, failWithTimeout);
    await selectRepeat();
    await pressControl('Next');
    await pressControl('Publish all dates');
    await screen.findByText(/Nothing you entered is lost/);
    fakeApi.setRoute(CREATE_SERIES, buildSeries());

    await pressControl('Publish all dates');

    await screen.findByText('2 dates published');
    const [firstRequest, retry] = fakeApi.getRequests(CREATE_SERIES);
    expect(retry?.body).toEqual(firstRequest?.body);
  });
});

describe('editing the remaining dates', () => {
  async function saveSeries() {
    await renderEditor('editSeries');
    await pressControl('Go to preview');
    await pressControl('Save to remaining dates');
  }

  it('names the skipped date', async () => {
    fakeApi.setRoute(UPDATE_SERIES, CHANGE);

    await saveSeries();

    expect(await screen.findByText('Not changed: Mon 1 Mar')).toBeOnTheScreen();
  });

  it('saves with the current version after a conflict', async () => {
    fakeApi.setRoute(GET_SERIES, buildSeries({ version: 2 }));
    fakeApi.setRoute(UPDATE_SERIES, ({ body }) =>
      body.version === 2 ? CHANGE : createErrorResponse(409, 'task_version_conflict'),
    );
    await saveSeries();
    await screen.findByText(/Someone else has just edited these dates/);

    await pressControl('Save to remaining dates');

    expect(await screen.findByText('1 date updated')).toBeOnTheScreen();
  });
});

describe('series screen', () => {
  it('offers Retry after an error', async () => {
    await renderSeries(failWithNetworkError);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('names the date that a withdrawal skipped', async () => {
    fakeApi.setRoute(WITHDRAW_SERIES, CHANGE);
    await renderSeries();

    await pressControl('Withdraw remaining dates');
    await pressControl('Withdraw');

    expect(await screen.findByText(/Not withdrawn.*Mon 1 Mar/)).toBeOnTheScreen();
  });

  it('offers a duplicate when no date is open', async () => {
    await renderSeries(buildSeries({ remaining_task_ids: [] }));

    expect(await screen.findByLabelText('Duplicate for new dates')).toBeOnTheScreen();
  });

  it.each([
    [15, 0],
    [16, 1],
  ])('with an estimate of 15 and a median of %i shows %i warnings', async (median, count) => {
    const duration = { median_minutes: median, report_count: 3 };

    await renderSeries(buildSeries({ measured_duration: duration }));

    await screen.findByText('Remaining dates');
    expect(screen.queryAllByText('This takes longer than the estimate')).toHaveLength(count);
  });
});

describe('creating a task after a lost response', () => {
  async function retryWithNewTitle() {
    fakeApi.setRoute('POST /operator/tasks', failWithTimeout);
    fakeApi.setRoute('PATCH /operator/tasks/task-2', buildDraftTask({ id: 'task-2' }));
    await renderEditor('duplicate');
    await pressControl('Go to preview');
    await pressControl('Save draft');
    await screen.findByText(/Nothing you entered is lost/);
    fakeApi.setRoute('POST /operator/tasks', buildDraftTask({ id: 'task-2' }));
    await pressControl('Details');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'New title'));
    await pressControl('Go to preview');
    await pressControl('Save draft');
    await screen.findByText('Draft saved');
  }

  it('sends the same id', async () => {
    await retryWithNewTitle();

    const ids = fakeApi.getRequests('POST /operator/tasks').map(({ body }) => body.id);
    expect(ids).toEqual([expect.any(String), ids[0]]);
  });

  it('saves the changes made between the attempts', async () => {
    await retryWithNewTitle();

    expect(fakeApi.getRequests('PATCH /operator/tasks/task-2')[0]?.body.title).toBe('New title');
  });
});
