import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '@/lib/format/dates';
import { serveAssignments } from '@/tests/support/assignment-server';
import { buildAssignment } from '@/tests/support/assignments';
import { buildReturnedAssignment } from '@/tests/support/corrections';
import { fakeApi } from '@/tests/support/fake-api';
import { pressControl } from '@/tests/support/forms';
import { renderScreen } from '@/tests/support/render';

const params = { assignmentId: 'assignment-1' };

const typeNote = (text: string) =>
  fireEvent.changeText(screen.getByPlaceholderText('What is wrong, and where'), text);

async function waitForRequestBody(action: 'report' | 'cancel') {
  const route = `POST /assignments/assignment-1/${action}`;
  await waitFor(() => expect(fakeApi.getRequests(route)).toHaveLength(1));
  return fakeApi.getRequests(route)[0]!.body;
}

async function openAssignment(
  screenName: 'ActiveTask' | 'CompletionReport',
  assignment = buildReturnedAssignment(),
) {
  serveAssignments(assignment);
  await renderScreen(screenName, { params });
  await screen.findByText('Check bulbs');
}

describe('correction', () => {
  it('shows the reason and the marked step', async () => {
    await openAssignment('ActiveTask');
    expect(screen.getByText('The stairs are too dark to see.')).toBeOnTheScreen();
    expect(screen.getByText('Step 2: Check the stairs')).toBeOnTheScreen();
  });

  it('counts down to the deadline of the correction', async () => {
    await openAssignment('ActiveTask', buildReturnedAssignment({ timeLeftMs: 50.5 * HOUR_MS }));
    expect(screen.getByText(/^50:(29|30):\d\d$/)).toBeOnTheScreen();
  });

  it('offers neither Start nor Cancel', async () => {
    await openAssignment('ActiveTask');
    expect(screen.queryByLabelText('Start')).toBeNull();
    expect(screen.queryByLabelText('Cancel')).toBeNull();
  });

  it('disables Resubmit until the marked step and photo are redone', async () => {
    await openAssignment('CompletionReport');
    expect(screen.getByLabelText('Resubmit')).toBeDisabled();
    expect(screen.getByText('1 step left to tick.\n2 photos required.')).toBeOnTheScreen();
  });

  it('restores a kept photo that was removed', async () => {
    await openAssignment('CompletionReport');
    await pressControl('Remove photo 1');
    await pressControl('Restore removed photos');
    expect(screen.getByText('1 photo kept from your last report')).toBeOnTheScreen();
  });

  it('shows the last report as in review after the deadline', async () => {
    await openAssignment('ActiveTask', buildReturnedAssignment({ timeLeftMs: -HOUR_MS }));
    expect(screen.getByText(/your last report is reviewed as it is/)).toBeOnTheScreen();
  });

  it.each([
    ['active', 5 * HOUR_MS, /Check bulbs.*h.* left.*too dark/],
    ['reported', -HOUR_MS, /Check bulbs.*In review/],
  ] as const)('is listed under %s with %d ms left', async (tab, timeLeftMs, expectedLabel) => {
    serveAssignments(buildReturnedAssignment({ timeLeftMs }));
    await renderScreen('MyTasks', { params: { tab } });
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('defect note', () => {
  async function openNote() {
    await openAssignment('CompletionReport', buildAssignment({ min_photos: 0 }));
    await pressControl('Check the entrance');
    await pressControl('Check the stairs');
    await pressControl('Found a problem in step 2');
  }

  it('is not offered on an unticked step', async () => {
    await openAssignment('CompletionReport', buildAssignment());
    expect(screen.queryByText('Found a problem')).toBeNull();
  });

  it.each([
    ['blank', ' ', /Describe the problem you found/],
    ['too long', 'あ'.repeat(501), /Keep each note to 500 characters/],
  ])('disables Submit while it is %s', async (_, note, expectedHint) => {
    await openNote();
    typeNote(note);
    expect(screen.getByLabelText('Submit')).toBeDisabled();
    expect(screen.getAllByText(expectedHint)).not.toHaveLength(0);
  });

  it('survives unticking and ticking its step', async () => {
    await openNote();
    typeNote('One bulb is out');
    await pressControl('Check the stairs');
    await pressControl('Check the stairs');
    expect(screen.getByDisplayValue('One bulb is out')).toBeOnTheScreen();
  });

  it('is not sent once removed', async () => {
    await openNote();
    typeNote('One bulb is out');
    await pressControl('Remove the note of step 2');
    await pressControl('Submit');
    expect((await waitForRequestBody('report')).checklist[1]).toEqual({ step: 2, done: true });
  });
});

it('sends no cancel reason after a second tap on the selected one', async () => {
  await openAssignment('ActiveTask', buildAssignment());
  await pressControl('Cancel');
  await pressControl('Could not get in');
  await pressControl('Could not get in');
  await pressControl('Cancel task');
  expect((await waitForRequestBody('cancel')).reason).toBeUndefined();
});
