export const WELLNESS_DISCLAIMER =
  'Evenkeel is for general wellness only, not for medical use. It does not diagnose, treat or prevent any condition.';

export const RING_DISCLAIMER = 'The ring does not detect seizures or alert anyone.';
