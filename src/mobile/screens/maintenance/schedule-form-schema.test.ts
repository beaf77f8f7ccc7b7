import { describeIssue } from '../../locales/error-text';
import { createI18n } from '../../locales/i18n';
import { scheduleFormSchema } from './schedule-form-schema';

const VALID_VALUES = {
  title: 'Clear gutters',
  intervalMonths: '6',
  nextDue: '31/08/2027',
  contractorId: null,
};
const INTERVAL_MESSAGE = 'Enter a whole number from 1 to 60.';
const DATE_MESSAGE = 'Enter a real date, like 31/08/2027.';

const { t } = createI18n();

describe('scheduleFormSchema', () => {
  it.each([
    '01/08/2027',
    '1/8/2027',
    ' 1.8.2027 ',
    '1-8-2027',
    '01082027',
    '2027-08-01',
  ])('reads "%s" as 1 August', nextDue => {
    const fields = scheduleFormSchema.parse({ ...VALID_VALUES, nextDue });

    expect(fields.nextDue).toBe('2027-08-01');
  });

  it.each([
    ['intervalMonths', '', 'Enter the number of months.'],
    ['intervalMonths', '0', INTERVAL_MESSAGE],
    ['intervalMonths', '61', INTERVAL_MESSAGE],
    ['intervalMonths', '1.5', INTERVAL_MESSAGE],
    ['intervalMonths', '1e1', INTERVAL_MESSAGE],
    ['nextDue', '', 'Enter the next due date.'],
    ['nextDue', '29/02/2027', DATE_MESSAGE],
    ['nextDue', '08/31/2027', DATE_MESSAGE],
    ['nextDue', '31/08/27', DATE_MESSAGE],
    ['nextDue', '31/08/0027', DATE_MESSAGE],
    ['nextDue', 'next week', DATE_MESSAGE],
  ])('rejects %s "%s" with "%s"', (fieldName, text, message) => {
    const { error } = scheduleFormSchema.safeParse(
      { ...VALID_VALUES, [fieldName]: text },
      { error: issue => describeIssue(t, issue) },
    );

    expect(error?.issues[0]).toMatchObject({ path: [fieldName], message });
  });
});
