import type { TFunction } from 'i18next';
import type { AssessmentEntry } from '../../database/assessments';
import type { PillProps } from '../../components/Pill';

interface AssessmentFlag extends Required<PillProps> {
  explanation: string;
}

const FLAG_STYLES = {
  pending: { tone: 'grey', icon: 'clock-outline' },
  failed: { tone: 'red', icon: 'cloud-alert-outline' },
  timeUncertain: { tone: 'violet', icon: 'clock-alert-outline' },
  arrivedAfterClosing: { tone: 'violet', icon: 'calendar-clock-outline' },
} as const;

/** What a reader should know about how an assessment reached the server. */
export function getAssessmentFlags(
  t: TFunction,
  assessment: AssessmentEntry,
): AssessmentFlag[] {
  const flagNames: (keyof typeof FLAG_STYLES)[] = [];
  if (
    assessment.syncStatus === 'pending' ||
    assessment.syncStatus === 'failed'
  ) {
    flagNames.push(assessment.syncStatus);
  }
  if (assessment.isTimeUncertain) {
    flagNames.push('timeUncertain');
  }
  if (assessment.arrivedAfterClosing) {
    flagNames.push('arrivedAfterClosing');
  }
  return flagNames.map(name => ({
    ...FLAG_STYLES[name],
    label: t(`assessment.flags.${name}.label`),
    explanation: t(`assessment.flags.${name}.explanation`),
  }));
}
