import type { AssetCriteria } from '../../hooks/assets';

export const UNASSIGNED_CRITICAL_CRITERIA: AssetCriteria = {
  criticalities: ['critical'],
  ratings: ['unassessed'],
  isUnassigned: true,
};

export const REASSESSMENT_CRITERIA: AssetCriteria = {
  recoveryStage: 'readyToReassess',
  isUnassigned: true,
};
