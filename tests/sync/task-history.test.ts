import { describe, expect } from 'vitest';
import {
  downloadTaskActivity,
  isHistoryOmitted,
} from '../../src/mobile/services/tasks/task-activity';
import { dropRequest, loseResponse } from '../support/device/network-faults';
import { it as taskIt } from '../support/fixtures/task-sync-fixtures';
import { TEST_TERRITORY } from '../support/phone/replica-records';
import { saveTaskNote } from '../support/phone/task-steps';
import { insertTask } from '../support/records/core-records';

const { utcOffsetMinutes } = TEST_TERRITORY;
const COMMENT = {
  purpose: 'comment',
  text: 'Invoice sent',
  photoCount: 1,
} as const;

const it = taskIt
  /** Verified on 1 March 2025. */
  .extend('closedTask', ({ database, lead }) =>
    insertTask(database, {
      status: 'verified',
      statusChangedAt: '2025-03-01T02:00:00.000Z',
      contractorId: lead.contractorId,
    }),
  );

describe('isHistoryOmitted', () => {
  it.for([
    ['contractorLead', 'verified', '2025-03-31', true],
    ['contractorLead', 'verified', '2025-03-30', false],
    ['contractorLead', 'completed', '2025-03-31', false],
    ['coordinator', 'verified', '2025-03-31', false],
  ] as const)(
    'for a %s and a task %s on 2025-03-01, on %s is %s',
    ([role, status, today, expected], { closedTask, lead }) => {
      expect(
        isHistoryOmitted(
          { ...closedTask, status },
          { ...lead, role },
          { today, utcOffsetMinutes },
        ),
      ).toBe(expected);
    },
  );
});

describe('the downloaded activity of a task that closed over 30 days ago', () => {
  it('lists a sent comment with its photo', async ({
    openPhone,
    lead,
    closedTask,
  }) => {
    const phone = await openPhone(lead);
    await saveTaskNote(phone, closedTask.id, COMMENT);

    const { entries } = await downloadTaskActivity(phone.session, closedTask);

    expect(entries).toMatchObject([
      {
        text: COMMENT.text,
        syncStatus: 'replicated',
        photos: [{ ownerId: closedTask.id }],
      },
    ]);
  });

  it.for([
    ['request', dropRequest],
    ['response', loseResponse],
  ] as const)(
    'lists a queued comment and its photo once after a lost %s',
    async ([, fault], { openPhone, lead, closedTask }) => {
      const phone = await openPhone(lead);
      phone.network.injectFault(fault, { route: 'POST /task-updates' });
      phone.network.injectFault(fault, { route: 'POST /photos' });
      await saveTaskNote(phone, closedTask.id, COMMENT);

      const { entries } = await downloadTaskActivity(phone.session, closedTask);

      expect(entries).toMatchObject([
        { text: COMMENT.text, photos: [{ ownerId: closedTask.id }] },
      ]);
    },
  );
});
