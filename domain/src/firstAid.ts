// Restates the seizure first-aid guidance of the US Centers for Disease Control and Prevention.

export const FIRST_AID_STEPS = [
  'Stay with them, and note the time.',
  'Move hard or sharp things out of the way.',
  'If they are falling or jerking, ease them down and gently roll them onto one side.',
  'Cushion their head. Take off glasses and loosen anything tight at the neck.',
  'Look for a medical ID bracelet.',
  'When it ends, help them sit somewhere safe and calmly say what happened.',
];

export const FIRST_AID_WARNINGS = [
  "Don't hold them down.",
  "Don't put anything in their mouth.",
  "Don't give mouth-to-mouth breaths during the seizure.",
  "Don't offer food or water until they are fully alert.",
];

export const CALL_911_REASONS = [
  'The seizure goes on for more than 5 minutes.',
  'Another seizure follows soon after.',
  'They struggle to breathe or to wake up afterward.',
  'They are injured, or it happened in water.',
  'It is their first seizure.',
  'They are pregnant, or have diabetes or heart disease.',
];

export const FIRST_AID_CREDIT =
  'Based on guidance from the US Centers for Disease Control and Prevention.';
